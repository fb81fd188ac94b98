-- Every foreign key has an index, or deleting a parent row would search all of its kind of child.

-- Accounts

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null check (email = lower(email)),
  display_name text check (length(display_name) <= 80),
  submission_emails boolean not null default true,
  -- When she was last e-mailed about submissions.
  digest_at timestamptz,
  -- A user is Pro until this instant. Both columns follow her subscription that ends last.
  pro_renews_at timestamptz,
  pro_state text check (pro_state in ('renewing', 'cancelled', 'granted')),
  brand_name text check (length(brand_name) <= 80),
  brand_color text check (brand_color ~ '^#[0-9a-f]{6}$'),
  brand_logo_key uuid,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check ((pro_renews_at is null) = (pro_state is null))
);
create unique index on users (email) where deleted_at is null;

-- A store's subscription, by the store's id, so that it serves one account; or a grant.
create table subscriptions (
  id text primary key,
  user_id uuid not null references users on delete cascade,
  receipt text,
  ends_at timestamptz not null,
  state text not null check (state in ('renewing', 'cancelled', 'granted')),
  check ((state = 'granted') = (receipt is null))
);
create index on subscriptions (user_id);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

create table sessions (
  token_hash text primary key,
  -- Null once the account is gone: the row stays so that its phone can be told.
  user_id uuid references users on delete set null,
  expires_at timestamptz
);
create index on sessions (user_id);

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null check (length(name) between 1 and 80),
  brand_name text check (length(brand_name) <= 80),
  brand_color text check (brand_color ~ '^#[0-9a-f]{6}$'),
  brand_logo_key uuid
);

create table memberships (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  user_id uuid references users on delete cascade,
  invited_email text,
  role text not null check (role in ('admin', 'manager', 'viewer')),
  role_since timestamptz not null,
  status text not null check (status in ('invited', 'active')),
  check ((status = 'active') = (user_id is not null)),
  check ((status = 'invited') = (invited_email is not null)),
  unique (company_id, user_id),
  unique (invited_email, company_id)
);
create index on memberships (user_id);

-- Projects and their records. A record's key starts with its project, and so does every foreign
-- key, so no record can point into another project. `version` is the project's version when the
-- row last changed, and `edit_log` says which edit each of its fields came from.

create table projects (
  id uuid primary key,
  owner_user_id uuid references users on delete cascade,
  owner_company_id uuid references companies on delete cascade,
  owner_id uuid not null generated always as (coalesce(owner_user_id, owner_company_id)) stored,
  owner_type text not null generated always as (
    case when owner_company_id is null then 'user' else 'company' end
  ) stored,
  name text not null check (length(name) between 1 and 80),
  site_description text check (length(site_description) <= 500),
  created_at timestamptz not null,
  updated_at timestamptz not null,
  deleted_at timestamptz,
  version integer not null,
  edit_log jsonb not null,
  check (num_nonnulls(owner_user_id, owner_company_id) = 1)
);
create index on projects (owner_id);
create index on projects (owner_user_id);
create index on projects (owner_company_id);

-- After a restore from a backup, version numbers are handed out again. The tag tells them apart.
create table project_versions (
  project_id uuid references projects on delete cascade,
  version integer,
  tag text not null default left(gen_random_uuid()::text, 8),
  primary key (project_id, version)
);

-- Everyone who has changed a project, so that its history can name them after they leave.
create table project_people (
  project_id uuid references projects on delete cascade,
  user_id uuid references users on delete cascade,
  primary key (project_id, user_id)
);
create index on project_people (user_id);

create table contractors (
  project_id uuid references projects on delete cascade,
  id uuid,
  name text not null check (length(name) between 1 and 160),
  trade text check (length(trade) <= 80),
  contact_email text check (length(contact_email) <= 254),
  created_at timestamptz not null,
  updated_at timestamptz not null,
  deleted_at timestamptz,
  version integer not null,
  edit_log jsonb not null,
  primary key (project_id, id)
);
create index on contractors (project_id, version, id);

create table items (
  project_id uuid references projects on delete cascade,
  id uuid,
  number integer not null check (number > 0),
  reference text check (length(reference) <= 60),
  description text not null check (length(description) between 1 and 2000),
  location text not null check (length(location) between 1 and 300),
  priority text not null check (priority in ('low', 'medium', 'high', 'critical')),
  contractor_id uuid,
  due_date date,
  notes text check (length(notes) <= 10000),
  status text not null check (status in ('open', 'sent', 'awaiting_review', 'returned', 'accepted')),
  return_reason text,
  imported boolean not null,
  created_by uuid references users on delete set null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  deleted_at timestamptz,
  version integer not null,
  edit_log jsonb not null,
  primary key (project_id, id),
  unique (project_id, number),
  foreign key (project_id, contractor_id) references contractors
);
create index on items (project_id, version, id);
create index on items (contractor_id, project_id) where contractor_id is not null;
create index on items (created_by);

create table item_events (
  project_id uuid,
  id uuid default gen_random_uuid(),
  item_id uuid not null,
  kind text not null check (kind in ('sent', 'withdrawn', 'closed', 'reopened')),
  at timestamptz not null,
  actor_id uuid references users on delete set null,
  contractor_name text,
  version integer not null,
  primary key (project_id, id),
  foreign key (project_id, item_id) references items on delete cascade
);
create index on item_events (project_id, version, id);
create index on item_events (item_id, project_id);
create index on item_events (actor_id);

-- Links and submissions

create table contractor_links (
  id uuid primary key,
  project_id uuid not null references projects on delete cascade,
  contractor_id uuid not null,
  pin_hash text,
  pin_tries integer not null default 0,
  locked_until timestamptz,
  expires_at timestamptz not null,
  revoked_at timestamptz,
  last_opened_at timestamptz,
  -- The last try at e-mailing the contractor about returned work.
  mail_tried_at timestamptz,
  created_by uuid references users on delete set null,
  created_at timestamptz not null,
  unique (project_id, id),
  foreign key (project_id, contractor_id) references contractors
);
create index on contractor_links (contractor_id, project_id);
create index on contractor_links (created_by);

-- Each sharing of a link has a token of its own, as a hash cannot be shared again.
create table link_tokens (
  token_hash text primary key,
  link_id uuid not null references contractor_links on delete cascade,
  -- The user who was given the address. Null if the server mailed it to the contractor.
  shared_by uuid references users on delete set null
);
create index on link_tokens (link_id);
create index on link_tokens (shared_by);

-- The browsers that have opened a link, with its PIN if it has one.
create table link_visitors (
  cookie_hash text,
  link_id uuid references contractor_links on delete cascade,
  primary key (cookie_hash, link_id)
);
create index on link_visitors (link_id);

create table link_items (
  project_id uuid not null,
  link_id uuid,
  item_id uuid,
  -- False once the link is revoked or has expired.
  live boolean not null default true,
  primary key (link_id, item_id),
  foreign key (project_id, link_id) references contractor_links (project_id, id) on delete cascade,
  foreign key (project_id, item_id) references items on delete cascade
);
create index on link_items (item_id);
create unique index one_live_link_per_item on link_items (item_id, project_id) where live;

create table submissions (
  project_id uuid,
  id uuid,
  item_id uuid not null,
  link_id uuid not null,
  contractor_name text not null,
  note text check (length(note) <= 2000),
  submitted_at timestamptz not null,
  snapshot jsonb not null,
  decision text not null default 'pending' check (decision in ('pending', 'accepted', 'returned')),
  decided_by uuid references users on delete set null,
  decided_at timestamptz,
  reason text check (length(reason) <= 500),
  -- The link's sender has yet to hear that it is pending, or the contractor that it was returned.
  mail_due boolean not null default true,
  version integer not null,
  primary key (project_id, id),
  foreign key (project_id, item_id) references items on delete cascade,
  foreign key (project_id, link_id) references contractor_links (project_id, id) on delete cascade,
  check ((decision = 'pending') = (decided_at is null)),
  check ((decision = 'returned') = (reason is not null))
);
create index on submissions (project_id, version, id);
create index on submissions (item_id, project_id);
create index on submissions (decided_by);
create index on submissions (link_id, item_id);
create index on submissions (link_id) where mail_due;
create unique index one_pending_submission on submissions (item_id, project_id)
  where decision = 'pending';

-- Photos and their files

-- A row is written before its files, so the sweep can find every file.
create table media (
  key uuid primary key,
  project_id uuid references projects on delete set null,
  -- Set on a contractor's upload.
  link_id uuid references contractor_links on delete set null,
  item_id uuid,
  -- The browser's name for that upload, from when its files are whole until it is submitted.
  upload_id uuid,
  -- Set on a logo: the user or company that it is for.
  brand_owner_id uuid,
  width integer not null,
  height integer not null,
  created_at timestamptz not null,
  unique (project_id, key)
);
create index on media (link_id, item_id) where link_id is not null;

alter table users add foreign key (brand_logo_key) references media;
alter table companies add foreign key (brand_logo_key) references media;
create index on users (brand_logo_key) where brand_logo_key is not null;
create index on companies (brand_logo_key) where brand_logo_key is not null;

-- Keys that have left `media`, and whose files have yet to be removed.
create table discarded_media (key uuid primary key);

create table photos (
  project_id uuid,
  id uuid,
  item_id uuid not null,
  kind text not null check (kind in ('before', 'completion')),
  remote_key uuid references media,
  markup jsonb,
  markup_key uuid generated always as ((markup ->> 'remoteKey')::uuid) stored references media,
  width integer not null check (width > 0),
  height integer not null check (height > 0),
  submission_id uuid,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  deleted_at timestamptz,
  version integer not null,
  edit_log jsonb not null,
  primary key (project_id, id),
  foreign key (project_id, item_id) references items on delete cascade,
  foreign key (project_id, submission_id) references submissions on delete cascade,
  check ((markup is null) = (markup_key is null)),
  check (submission_id is null or kind = 'completion')
);
create index on photos (project_id, version, id);
create index on photos (item_id, project_id);
create index on photos (submission_id, project_id) where submission_id is not null;
create index on photos (remote_key) where remote_key is not null;
create index on photos (markup_key) where markup_key is not null;

-- Housekeeping

create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table jobs (
  name text primary key,
  due_at timestamptz not null
);

-- Phones send again what a restore from a backup has lost. This tells them what was deleted instead.
create table purged_ids (id_hash bytea primary key);

create function note_purge() returns trigger language plpgsql as $$
begin
  insert into purged_ids values (sha256(uuid_send(old.id))) on conflict do nothing;
  return null;
end $$;
create trigger note_purge after delete on users for each row execute function note_purge();
create trigger note_purge after delete on companies for each row execute function note_purge();
create trigger note_purge after delete on projects for each row execute function note_purge();

-- Views

create view project_roles as
  select id as project_id, owner_id as user_id, 'owner' as role from projects where owner_type = 'user'
  union all
  select projects.id, memberships.user_id, memberships.role
  from projects
  join memberships on memberships.company_id = projects.owner_id and memberships.status = 'active';

-- Each user's and company's plan. A company is Pro while one of its admins is. Otherwise its
-- projects and links count against its longest-standing admin, the holder.
create view plans as
  select id as owner_id, id as holder_id, pro_renews_at from users
  union all
  select company_id, (array_agg(user_id order by role_since, memberships.id))[1], max(pro_renews_at)
  from memberships
  join users on users.id = memberships.user_id
  where role = 'admin'
  group by company_id;

-- The items that each link shows. Whether the link has expired by now is the reader's to check.
create view linked_items as
  select link_id, items.* from link_items
  join items on (items.project_id, items.id) = (link_items.project_id, item_id)
  where live and deleted_at is null;

create view record_versions as
  select project_id, version, id from contractors
  union all select project_id, version, id from items
  union all select project_id, version, id from photos
  union all select project_id, version, id from submissions
  union all select project_id, version, id from item_events;

create view named_media as
  select remote_key as key from photos
  union all select markup_key from photos
  union all select (jsonb_path_query(snapshot, 'strict $.**.remoteKey') #>> '{}')::uuid from submissions
  union all select brand_logo_key from users
  union all select brand_logo_key from companies;
