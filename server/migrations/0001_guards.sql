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
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON rule_changes
FOR EACH STATEMENT EXECUTE FUNCTION refuse_edit();
--> statement-breakpoint
CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON discrepancies
FOR EACH STATEMENT EXECUTE FUNCTION refuse_edit();
--> statement-breakpoint
CREATE FUNCTION refuse() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = TG_ARGV[0];
END $$;
--> statement-breakpoint
CREATE TRIGGER decisions_are_final BEFORE UPDATE ON discrepancies FOR EACH ROW
WHEN (old.status <> 'pending' AND
  (new.status, new.package_id, new.delta, new.decided_by, new.decided_at, new.rule, new.reverses_id) IS DISTINCT FROM
  (old.status, old.package_id, old.delta, old.decided_by, old.decided_at, old.rule, old.reverses_id))
EXECUTE FUNCTION refuse('A decision cannot be changed');
--> statement-breakpoint
CREATE FUNCTION actor_is_admin() RETURNS boolean LANGUAGE sql STABLE SET search_path FROM CURRENT AS $$
  SELECT EXISTS (SELECT FROM users WHERE id::text = current_actor_id() AND role = 'admin' AND active)
$$;
--> statement-breakpoint
CREATE TRIGGER admins_only BEFORE INSERT ON rule_changes FOR EACH ROW
WHEN (current_actor_id() <> 'system' AND NOT actor_is_admin())
EXECUTE FUNCTION refuse('Only an admin can change the approval rules');
--> statement-breakpoint
CREATE TRIGGER admins_only BEFORE UPDATE OF auto_approve_units ON organizations FOR EACH ROW
WHEN (current_actor_id() <> 'system' AND NOT actor_is_admin())
EXECUTE FUNCTION refuse('Only an admin can change the approval rules');
--> statement-breakpoint
-- Where the transaction's user may approve and push.
CREATE FUNCTION approver_location_ids() RETURNS uuid[] LANGUAGE sql STABLE AS $$
  SELECT ARRAY(
    SELECT locations.id FROM users JOIN locations USING (org_id)
    WHERE org_id = current_org_id() AND users.id::text = current_actor_id()
      AND users.active AND users.can_approve_discrepancies
      AND (users.role = 'admin' OR locations.id = ANY (users.location_ids)))
$$;
--> statement-breakpoint
-- A4 is decided in domain/src/approvals/holds.ts. This is its backstop: anyone's
-- submit may approve as "system", so the name alone must prove nothing.
CREATE FUNCTION any_beyond_rules(ids uuid[]) RETURNS boolean LANGUAGE sql STABLE AS $$
  WITH approved AS MATERIALIZED (
    SELECT d.*, abs(d.delta) AS size FROM unnest(ids) AS id JOIN discrepancies d USING (id)
  ), rules AS MATERIALIZED (
    SELECT place.location_id, place.since, o.auto_approve_units, setting.*
    FROM (SELECT org_id, location_id, max(decided_at) - interval '720 hours' AS since FROM approved GROUP BY 1, 2) place
    JOIN organizations o ON o.id = place.org_id
    LEFT JOIN LATERAL (SELECT after FROM rule_changes WHERE org_id = o.id ORDER BY id DESC LIMIT 1) saved ON true,
    jsonb_to_record(coalesce(saved.after -> 'settings', '{}') || coalesce(saved.after -> 'overrides' -> place.location_id::text, '{}'))
      AS setting("gramLimit" numeric, "percentLimit" numeric, "costLimit" numeric, "heldReasons" text[],
        "heldCategories" text[], "holdMissing" boolean, "packageTotalLimit" numeric, "counterTotalLimit" numeric,
        "secondApproverAbove" numeric)
  )
  SELECT EXISTS (
    SELECT FROM approved JOIN rules USING (location_id)
    WHERE size > coalesce(CASE unit_of_measure WHEN 'gram' THEN "gramLimit" END, auto_approve_units)
      OR (rule IN ('threshold', 'gramLimit') AND decided_at > since) IS NOT TRUE
      OR size * 100 > "percentLimit" * expected_qty
      OR coalesce(trunc(size * unit_cost, 2), 'infinity') > "costLimit"
      OR reason = ANY ("heldReasons")
      OR category = ANY ("heldCategories")
      OR (missing AND "holdMissing")
      OR size > "secondApproverAbove"
      OR jsonb_path_exists(other_counts, '$[*] ? (@.setAside == false && @.delta != $delta)', jsonb_build_object('delta', delta))
  ) OR EXISTS (
    SELECT id FROM (
      SELECT id,
        sum(abs(delta)) OVER (PARTITION BY location_id, package_id) > "packageTotalLimit"
          OR sum(abs(delta)) OVER (PARTITION BY location_id, counted_by) > "counterTotalLimit" AS past_limit
      FROM rules JOIN discrepancies USING (location_id)
      WHERE coalesce("packageTotalLimit", "counterTotalLimit") IS NOT NULL
        AND rule IN ('threshold', 'gramLimit') AND decided_at > since
    ) recent WHERE past_limit
    INTERSECT SELECT id FROM approved)
$$;
--> statement-breakpoint
-- A3: a reversal undoes no more than was approved, and no more than late
-- movements account for.
CREATE FUNCTION guard_reversal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM discrepancies original
  WHERE original.id = new.reverses_id AND original.package_id = new.package_id
    AND original.status = 'approved' AND original.delta * new.delta < 0
    AND abs(original.delta) >= (
      SELECT sum(abs(delta)) FROM discrepancies WHERE package_id = new.package_id AND reverses_id = original.id)
    AND abs(new.delta) <= (
      SELECT sum(abs(change)) FROM ledger_entries
      WHERE package_id = new.package_id AND kind <> 'adjustment' AND change * new.delta < 0
        AND occurred_at <= original.counted_at AND recorded_at >= least(original.created_at, new.created_at));
  IF NOT FOUND THEN
    RAISE insufficient_privilege USING MESSAGE = 'No late movement accounts for this reversal';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION guard_discrepancies() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  actor text := current_actor_id();
  -- The rows that this statement decided, gave a first approval, or queued.
  decided uuid[] := ARRAY(SELECT id FROM new_rows WHERE status <> 'pending');
  half_approved uuid[] := ARRAY(SELECT id FROM new_rows WHERE first_approved_by IS NOT NULL);
  queued uuid[] := ARRAY(SELECT id FROM new_rows WHERE push_status = 'queued');
  allowed uuid[];
  by_rule uuid[];
BEGIN
  IF TG_OP = 'UPDATE' THEN
    decided := ARRAY(SELECT unnest(decided) EXCEPT SELECT id FROM old_rows WHERE status <> 'pending');
    half_approved := ARRAY(SELECT id FROM (
      SELECT id, first_approved_by FROM new_rows WHERE first_approved_by IS NOT NULL
      EXCEPT SELECT id, first_approved_by FROM old_rows) changed);
    queued := ARRAY(SELECT unnest(queued) EXCEPT SELECT id FROM old_rows WHERE push_status = 'queued');
  ELSIF actor IS NULL THEN
    -- Restoring a backup inserts past decisions, and names no user.
    RETURN NULL;
  END IF;
  IF decided || half_approved || queued = '{}' THEN RETURN NULL; END IF;
  allowed := approver_location_ids();

  IF EXISTS (SELECT unnest(queued) EXCEPT SELECT id FROM new_rows WHERE location_id = ANY (allowed)) THEN
    RAISE insufficient_privilege USING MESSAGE = 'Only an approver can ask for a push';
  END IF;

  IF EXISTS (SELECT unnest(half_approved) EXCEPT SELECT id FROM new_rows WHERE first_approved_by = actor AND location_id = ANY (allowed))
    OR EXISTS (SELECT unnest(decided) EXCEPT SELECT id FROM new_rows
      WHERE (decided_by = actor AND location_id = ANY (allowed))
        OR (decided_by = 'system' AND (status = 'approved' OR rule IN ('replaced', 'explained'))))
  THEN
    RAISE insufficient_privilege USING MESSAGE = 'Only an approver can decide a discrepancy, in their own name';
  END IF;

  by_rule := ARRAY(SELECT unnest(decided) INTERSECT SELECT id FROM new_rows
    WHERE decided_by = 'system' AND status = 'approved' AND (reverses_id IS NULL OR TG_OP = 'UPDATE'));
  IF by_rule <> '{}' AND any_beyond_rules(by_rule) THEN
    RAISE insufficient_privilege USING MESSAGE = 'The rules leave this discrepancy to an approver';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER guard_inserts AFTER INSERT ON discrepancies REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION guard_discrepancies();
--> statement-breakpoint
CREATE TRIGGER guard_updates AFTER UPDATE ON discrepancies REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION guard_discrepancies();
--> statement-breakpoint
CREATE TRIGGER guard_reversals AFTER INSERT ON discrepancies FOR EACH ROW
WHEN (new.reverses_id IS NOT NULL AND current_actor_id() IS NOT NULL) EXECUTE FUNCTION guard_reversal();
--> statement-breakpoint
-- P1. The server itself may only follow up a push that an approver asked for (P3).
CREATE FUNCTION guard_push_requests() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  actor text := current_actor_id();
  allowed uuid[] := approver_location_ids();
BEGIN
  IF actor IS NOT NULL AND EXISTS (
    SELECT FROM new_rows asked
    WHERE (SELECT status FROM discrepancies WHERE id = asked.discrepancy_id) IS DISTINCT FROM 'approved'
      OR CASE actor
        WHEN 'system' THEN NOT EXISTS (
          SELECT FROM push_attempts WHERE discrepancy_id = asked.discrepancy_id AND sequence < asked.sequence)
        ELSE requested_by::text <> actor OR location_id <> ALL (allowed)
      END)
  THEN
    RAISE insufficient_privilege USING MESSAGE = 'Only an approver can ask for a push, of an approved discrepancy';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER guard_requests AFTER INSERT ON push_attempts REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION guard_push_requests();
--> statement-breakpoint
-- A submit rewrites every package of a store. With room on each page, no index changes.
ALTER TABLE packages SET (fillfactor = 45);
