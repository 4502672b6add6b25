-- A request's transaction names its organization and user in these settings.
-- Sign-in, the push queue and backups name none, and see every organization.
CREATE FUNCTION current_org_id() RETURNS uuid LANGUAGE sql STABLE
AS $$ SELECT nullif(current_setting('app.org_id', true), '')::uuid $$;
--> statement-breakpoint
CREATE FUNCTION current_actor_id() RETURNS text LANGUAGE sql STABLE
AS $$ SELECT nullif(current_setting('app.actor_id', true), '') $$;
--> statement-breakpoint
-- Later migrations call this for each table that they add.
CREATE PROCEDURE confine_to_organization(target regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', target);
  EXECUTE format('CREATE POLICY own_organization ON %s USING (coalesce(%I = (SELECT current_org_id()), true))',
    target, CASE WHEN target = 'organizations'::regclass THEN 'id' ELSE 'org_id' END);
END $$;
--> statement-breakpoint
DO $$
DECLARE target regclass;
BEGIN
  CALL confine_to_organization('organizations');
  FOR target IN SELECT quote_ident(table_name)::regclass FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name = 'org_id'
  LOOP
    CALL confine_to_organization(target);
  END LOOP;
END $$;
--> statement-breakpoint
CREATE FUNCTION refuse_edit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = format('Rows of %s are never edited or deleted', TG_TABLE_NAME);
END $$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
FOR EACH STATEMENT EXECUTE FUNCTION refuse_edit();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON count_entries
FOR EACH STATEMENT EXECUTE FUNCTION refuse_edit();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON access_changes
FOR EACH STATEMENT EXECUTE FUNCTION refuse_edit();
