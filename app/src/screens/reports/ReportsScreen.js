import { StyleSheet, View } from 'react-native';
import { ListScreen, Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import { ExportCard } from './ExportCard';
import { ReportForm } from './ReportForm';
import { useExport } from './useExport';
import { useReportForm } from './useReportForm';

export function ReportsScreen() {
  const form = useReportForm();
  const exports = usePagedList('/reports/exports', { pollMs: 0 });
  const exporter = useExport();

  if (!form.devices.data?.items.length) {
    return (
      <Screen title={t.reports.title} query={form.devices}>
        {() => (
          <EmptyState
            icon="file-chart-outline"
            title={t.reports.noDevices}
            message={t.reports.noDevicesHint}
          />
        )}
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t.reports.title}
      query={exports}
      header={
        <View style={styles.header}>
          <ReportForm form={form} />
          <Text variant="titleMedium" role="heading" aria-level={2}>
            {t.reports.pastExports}
          </Text>
        </View>
      }
      renderItem={({ item }) => <ExportCard item={item} exporter={exporter} />}
      empty={{
        icon: 'file-export-outline',
        title: t.reports.noExports,
        message: t.reports.noExportsHint,
      }}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.lg } });
