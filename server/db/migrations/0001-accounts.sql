create table server_keys (
  name text primary key,
  value text not null
);

create table plants (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  created_at timestamptz not null
);

create type user_role as enum ('operator', 'maintenance', 'supervisor', 'admin');
create type unit_system as enum ('metric', 'imperial');

create table users (
  id uuid primary key default gen_random_uuid(),
  plant_id uuid not null references plants,
  display_name text not null,
  email text not null constraint users_email unique,
  contact_email text,
  password_hash text not null,
  role user_role not null,
  active boolean not null default true,
  units unit_system not null default 'metric',
  push_prefs jsonb not null
    default '{"status": true, "alarm": true, "command": true, "shiftSummary": true}',
  push_tokens text[] not null default '{}',
  created_at timestamptz not null
);
create index on users (plant_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash text not null unique,
  previous_token_hash text unique,
  expires_at timestamptz not null
);
create index on sessions (user_id);
