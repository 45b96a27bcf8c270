-- `= ANY (ARRAY(SELECT ...))` and `(SELECT ...)` are evaluated once per statement, not per row.

REVOKE EXECUTE ON ALL FUNCTIONS IN SCHEMA public FROM PUBLIC;
GRANT EXECUTE ON ALL FUNCTIONS IN SCHEMA public TO {app_role};

-- The role has no privilege on these two tables. Sign-in and the jobs run as the login role.
ALTER TABLE sign_in_code ENABLE ROW LEVEL SECURITY;
ALTER TABLE rate_limit ENABLE ROW LEVEL SECURITY;

ALTER TABLE server_state ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON server_state TO {app_role};
CREATE POLICY read_all ON server_state FOR SELECT USING (true);

ALTER TABLE account ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (display_name, public_key), DELETE ON account TO {app_role};
CREATE POLICY own_row ON account USING (id = get_caller_id());
CREATE POLICY read_contributors ON account FOR SELECT USING (
    id IN (SELECT user_id FROM list_contributors()));

ALTER TABLE account_password ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (password_hash) ON account_password TO {app_role};
CREATE POLICY own_row ON account_password USING (user_id = get_caller_id());

ALTER TABLE account_key ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON account_key TO {app_role};
CREATE POLICY own_rows ON account_key USING (user_id = get_caller_id());

ALTER TABLE device_session ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (last_used_at), DELETE ON device_session TO {app_role};
CREATE POLICY own_rows ON device_session USING (user_id = get_caller_id());

ALTER TABLE project ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON project TO {app_role};
CREATE POLICY member_read ON project FOR SELECT USING (
    id = ANY (ARRAY(SELECT list_project_ids('read'))));

ALTER TABLE project_counter ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (change_seq) ON project_counter TO {app_role};
CREATE POLICY member_read ON project_counter FOR SELECT USING (
    project_id = ANY (ARRAY(SELECT list_project_ids('read'))));
CREATE POLICY writer_update ON project_counter FOR UPDATE USING (
    project_id = ANY (ARRAY(SELECT list_project_ids('write'))));

ALTER TABLE project_key_state ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (key_version, revision, approved_keys) ON project_key_state TO {app_role};
CREATE POLICY member_read ON project_key_state FOR SELECT USING (
    project_id = ANY (ARRAY(SELECT list_project_ids('read'))));
CREATE POLICY manager_update ON project_key_state FOR UPDATE USING (
    project_id = ANY (ARRAY(SELECT list_project_ids('manage'))));

ALTER TABLE key_grant ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (key_version, ciphertext) ON key_grant TO {app_role};
CREATE POLICY own_read ON key_grant FOR SELECT USING (
    user_id = get_caller_id() AND project_id = ANY (ARRAY(SELECT list_project_ids('read'))));
CREATE POLICY manager_all ON key_grant USING (
    project_id = ANY (ARRAY(SELECT list_project_ids('manage'))));

ALTER TABLE membership ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE,
    UPDATE (role, asset_scope, sample_scope, edit_scope, expires_at, access_version, added_at)
    ON membership TO {app_role};
CREATE POLICY member_read ON membership FOR SELECT USING (
    CASE status
        WHEN 'active' THEN project_id = ANY (ARRAY(SELECT list_project_ids('read')))
        ELSE project_id = ANY (ARRAY(SELECT list_project_ids('manage')))
            OR email = (SELECT get_caller_email())
    END);
CREATE POLICY manager_invite ON membership FOR INSERT WITH CHECK (
    role <> 'owner' AND status = 'invited'
    AND project_id = ANY (ARRAY(SELECT list_project_ids('manage'))));
CREATE POLICY manager_update ON membership FOR UPDATE USING (
    role <> 'owner' AND project_id = ANY (ARRAY(SELECT list_project_ids('manage'))));
CREATE POLICY remove_or_leave ON membership FOR DELETE USING (
    role <> 'owner'
    AND (project_id = ANY (ARRAY(SELECT list_project_ids('manage'))) OR email = get_caller_email()));

ALTER TABLE asset_assignment ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON asset_assignment TO {app_role};
CREATE POLICY own_read ON asset_assignment FOR SELECT USING (
    membership_id IN (SELECT id FROM membership WHERE user_id = get_caller_id()));
CREATE POLICY manager_all ON asset_assignment USING (
    membership_id IN (
        SELECT id FROM membership WHERE project_id = ANY (ARRAY(SELECT list_project_ids('manage')))));

-- The role has no UPDATE or DELETE privilege, and cannot set the actor or created_at.
ALTER TABLE access_event ENABLE ROW LEVEL SECURITY,
    ALTER actor_id SET DEFAULT get_caller_id(),
    ALTER actor_name SET DEFAULT get_caller_name();
GRANT SELECT, INSERT (project_id, action, subject_name, access, assigned_asset_count)
    ON access_event TO {app_role};
CREATE POLICY manager_read ON access_event FOR SELECT USING (
    project_id = ANY (ARRAY(SELECT list_project_ids('manage'))));
CREATE POLICY actor_append ON access_event FOR INSERT WITH CHECK (
    CASE WHEN action IN ('invite_accepted', 'invite_declined', 'key_reset', 'left')
        THEN project_id IN (SELECT m.project_id FROM membership m WHERE m.email = get_caller_email())
        ELSE project_id = ANY (ARRAY(SELECT list_project_ids('manage')))
    END);

-- The columns without an UPDATE privilege are immutable, and deletion is soft.
ALTER TABLE record ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT,
    UPDATE (updated_by, updated_at, received_at, deleted, key_version, code_hash, write_id,
        change_seq, ciphertext)
    ON record TO {app_role};
-- coalesce() hides a USING condition from the planner. Otherwise it estimates that one row passes,
-- and compares each of the caller's records with each write of a batch, ignoring the primary key.
CREATE POLICY within_scope ON record AS RESTRICTIVE USING (coalesce(
    project_id = ANY (ARRAY(SELECT list_project_ids('read')))
    AND (asset_id IS NULL
        OR project_id = ANY (ARRAY(SELECT list_project_ids('read_all_assets')))
        OR (project_id, asset_id) IN (SELECT * FROM list_assigned_assets()))
    AND (sample_id IS NULL
        OR project_id = ANY (ARRAY(SELECT list_project_ids('read_all_samples')))
        OR created_by = (SELECT get_caller_id())),
    false));
CREATE POLICY member_read ON record FOR SELECT USING (true);
CREATE POLICY writer_insert ON record FOR INSERT WITH CHECK (
    CASE WHEN collection IN ('project', 'sample_field')
        THEN project_id = ANY (ARRAY(SELECT list_project_ids('manage')))
        ELSE project_id = ANY (ARRAY(SELECT list_project_ids('write')))
    END
    AND created_by = (SELECT get_caller_id()) AND updated_by = created_by
    AND (collection <> 'photo'
        OR project_id = ANY (ARRAY(SELECT list_project_ids('read_all_samples')))
        OR NOT is_created_by_other_user(sample_id)));
CREATE POLICY writer_update ON record FOR UPDATE USING (coalesce(
    CASE WHEN collection IN ('project', 'sample_field')
        THEN project_id = ANY (ARRAY(SELECT list_project_ids('manage')))
        ELSE project_id = ANY (ARRAY(SELECT list_project_ids('write')))
    END
    AND (project_id = ANY (ARRAY(SELECT list_project_ids('edit_all')))
        OR created_by = (SELECT get_caller_id())),
    false)
) WITH CHECK (
    updated_by = (SELECT get_caller_id())
    AND NOT (deleted AND collection = 'asset' AND id IN (SELECT list_undeletable_asset_ids())));

-- A revision is visible when its record is: the subqueries apply the policies above.
ALTER TABLE record_revision ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON record_revision TO {app_role};
CREATE POLICY member_read ON record_revision FOR SELECT USING (
    (SELECT true FROM record r WHERE r.id = record_revision.id));
CREATE POLICY writer_append ON record_revision FOR INSERT WITH CHECK (
    CASE WHEN collection IN ('project', 'sample_field')
        THEN project_id = ANY (ARRAY(SELECT list_project_ids('manage')))
        ELSE project_id = ANY (ARRAY(SELECT list_project_ids('write')))
    END
    AND (project_id = ANY (ARRAY(SELECT list_project_ids('edit_all')))
        OR created_by = (SELECT get_caller_id()))
    AND (
        SELECT (r.project_id, r.collection, r.created_by)
                = (record_revision.project_id, record_revision.collection, record_revision.created_by)
            -- A revision by another user must be a copy of the current version.
            AND (record_revision.updated_by = get_caller_id()
                OR (r.updated_by, r.write_id, r.ciphertext)
                    = (record_revision.updated_by, record_revision.write_id, record_revision.ciphertext))
        FROM record r WHERE r.id = record_revision.id));
