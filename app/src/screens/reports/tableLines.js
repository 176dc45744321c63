const MOST_ROWS_SHOWN_AT_FIRST = 100;

/** A short report opens whole. A long one opens as its devices' totals, so that any is in reach. */
export const opensWhole = ({ devices, rows }) =>
  devices.length === 1 || rows.length <= MOST_ROWS_SHOWN_AT_FIRST;

/** The table as one flat list: each device, and under an open one its headings, rows and total. */
export function tableLines({ devices, rows }, isOpen) {
  if (rows.length === 0) return [];
  // Every device has the same periods, and its rows stand together.
  const rowsEach = rows.length / devices.length;
  return devices.flatMap((device, index) => {
    const { deviceId } = device;
    const heading = { id: deviceId, kind: 'device', device, open: isOpen(deviceId) };
    if (!heading.open) return [heading];
    const own = rows.slice(index * rowsEach, (index + 1) * rowsEach);
    return [
      heading,
      { id: `${deviceId} columns`, kind: 'columns' },
      ...own.map((row, place) => ({ id: `${deviceId} ${place}`, kind: 'row', row })),
      ...(rowsEach > 1 ? [{ id: `${deviceId} total`, kind: 'row', row: device }] : []),
    ];
  });
}
