/** The tables that rate-limiter-flexible and Socket.IO's adapter expect. */
export const processes = /* sql */ `
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );

  create table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  );
`;
