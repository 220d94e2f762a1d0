-- Requests run as exergo_request, to which the row policies apply.
-- Roles are cluster-wide, so another database may be creating it concurrently.
DO $$
BEGIN
    IF to_regrole('exergo_request') IS NULL THEN
        CREATE ROLE exergo_request NOLOGIN;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
    NULL;
END $$;

-- Without CREATEROLE the grant is refused, and an administrator must have made it.
DO $$
BEGIN
    GRANT exergo_request TO CURRENT_USER;
EXCEPTION WHEN duplicate_object OR unique_violation OR insufficient_privilege THEN
    NULL;
END $$;

-- The user that the transaction acts for. NULL, which matches no row, when unset.
CREATE FUNCTION request_user_id() RETURNS uuid
LANGUAGE sql STABLE
RETURN nullif(current_setting('exergo.user_id', true), '')::uuid;

-- Requests enqueue jobs in their own transaction. apalis creates its tables
-- after these migrations, hence a default privilege.
CREATE SCHEMA apalis;
GRANT USAGE ON SCHEMA apalis TO exergo_request;
ALTER DEFAULT PRIVILEGES IN SCHEMA apalis GRANT INSERT ON TABLES TO exergo_request;
