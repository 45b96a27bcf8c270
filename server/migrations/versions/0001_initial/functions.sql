-- A SECURITY DEFINER function bypasses the policies, so each one checks the caller itself.

CREATE FUNCTION get_caller_id() RETURNS uuid LANGUAGE sql STABLE AS $$
    SELECT nullif(current_setting('app.user_id', true), '')::uuid
$$;

CREATE FUNCTION get_caller_email() RETURNS text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT email FROM account WHERE id = get_caller_id()
$$;

CREATE FUNCTION get_caller_name() RETURNS text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT coalesce(display_name, email) FROM account WHERE id = get_caller_id()
$$;

-- The projects in which the caller has `capability`. Every policy is built on this function.
CREATE FUNCTION list_project_ids(capability text) RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN QUERY
    SELECT m.project_id
    FROM membership m JOIN project p ON p.id = m.project_id
    WHERE m.user_id = get_caller_id()
        AND p.deleted_at IS NULL
        AND (m.expires_at IS NULL OR m.expires_at > now())
        AND CASE capability
            WHEN 'read' THEN true
            WHEN 'write' THEN m.role <> 'viewer'
            WHEN 'manage' THEN m.role IN ('owner', 'admin')
            WHEN 'own' THEN m.role = 'owner'
            WHEN 'read_all_assets' THEN m.asset_scope = 'all'
            WHEN 'read_all_samples' THEN m.sample_scope = 'all'
            WHEN 'edit_all' THEN m.edit_scope = 'all'
        END;
END
$$;

CREATE FUNCTION require_capability(target_project_id uuid, capability text) RETURNS void
LANGUAGE plpgsql STABLE AS $$
BEGIN
    IF NOT EXISTS (SELECT FROM list_project_ids(capability) id WHERE id = target_project_id) THEN
        RAISE insufficient_privilege USING MESSAGE = 'caller lacks the capability ' || capability;
    END IF;
END
$$;

CREATE FUNCTION list_assigned_assets() RETURNS TABLE (project_id uuid, asset_id uuid)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT m.project_id, a.asset_id
    FROM asset_assignment a JOIN membership m ON m.id = a.membership_id
    WHERE m.user_id = get_caller_id()
$$;

-- The caller's assets, in projects where edit_scope is 'own', that hold another member's samples.
CREATE FUNCTION list_undeletable_asset_ids() RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT DISTINCT asset.id
    FROM record sample JOIN record asset ON asset.id = sample.asset_id
    WHERE sample.project_id = ANY (ARRAY(
            SELECT list_project_ids('write') EXCEPT SELECT list_project_ids('edit_all')))
        AND sample.collection = 'sample' AND NOT sample.deleted
        AND sample.created_by <> get_caller_id() AND asset.created_by = get_caller_id()
$$;

CREATE FUNCTION list_existing_record_ids(record_ids uuid[]) RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT id FROM record WHERE id = ANY (record_ids) AND EXISTS (SELECT list_project_ids('write'))
$$;

CREATE FUNCTION is_created_by_other_user(record_id uuid) RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT EXISTS (
        SELECT FROM record
        WHERE id = record_id AND created_by <> get_caller_id()
            AND project_id IN (SELECT list_project_ids('write')))
$$;

CREATE FUNCTION list_used_code_hashes(target_project_id uuid, code_hashes text[]) RETURNS SETOF text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT require_capability(target_project_id, 'write');
    SELECT code_hash FROM record WHERE project_id = target_project_id AND code_hash = ANY (code_hashes);
$$;

CREATE FUNCTION assign_new_assets(target_project_id uuid, asset_ids uuid[]) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT require_capability(target_project_id, 'write');
    INSERT INTO asset_assignment (membership_id, asset_id)
    SELECT m.id, new_id
    FROM membership m, unnest(asset_ids) new_id
    WHERE m.project_id = target_project_id AND m.user_id = get_caller_id()
        AND NOT EXISTS (SELECT FROM record WHERE id = new_id);
$$;

CREATE FUNCTION list_approved_user_ids(target_project_id uuid) RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT g.user_id
    FROM key_grant g
        JOIN project_key_state s USING (project_id, key_version)
        JOIN account a ON a.id = g.user_id AND a.public_key = g.public_key
    WHERE g.project_id = target_project_id AND g.project_id IN (SELECT list_project_ids('read'))
$$;

-- Everyone who has created or joined one of the caller's projects, former members included.
CREATE FUNCTION list_contributors() RETURNS TABLE (project_id uuid, user_id uuid)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT project_id, actor_id FROM access_event
    WHERE project_id IN (SELECT list_project_ids('read'))
        AND action IN ('project_created', 'invite_accepted')
    UNION
    SELECT project_id, user_id FROM membership
    WHERE project_id IN (SELECT list_project_ids('read')) AND user_id IS NOT NULL
$$;

-- Serialises a project's writes, membership changes and key changes.
-- A caller who is neither a member nor invited locks nothing.
CREATE FUNCTION lock_project(target_project_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM project_counter
    WHERE project_id = target_project_id AND EXISTS (
        SELECT FROM membership m JOIN account a USING (email)
        WHERE m.project_id = target_project_id AND a.id = get_caller_id())
    FOR UPDATE;
END
$$;

-- Returns false if the id is in use.
CREATE FUNCTION create_project(new_project_id uuid, new_approved_keys text) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO project (id, owner_id) VALUES (new_project_id, get_caller_id()) ON CONFLICT DO NOTHING;
    IF NOT FOUND THEN
        RETURN false;
    END IF;

    INSERT INTO project_counter (project_id) VALUES (new_project_id);
    INSERT INTO project_key_state (project_id, approved_keys) VALUES (new_project_id, new_approved_keys);
    INSERT INTO membership (project_id, user_id, email, role, status)
    VALUES (new_project_id, get_caller_id(), get_caller_email(), 'owner', 'active');
    RETURN true;
END
$$;

CREATE FUNCTION delete_project(target_project_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT require_capability(target_project_id, 'own');
    DELETE FROM membership WHERE project_id = target_project_id AND status = 'invited';
    UPDATE project SET deleted_at = now(), owner_id = NULL WHERE id = target_project_id;
$$;

CREATE FUNCTION transfer_ownership(target_project_id uuid, new_owner_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT lock_project(target_project_id);
    SELECT require_capability(target_project_id, 'own');
    UPDATE membership SET role = 'admin' WHERE project_id = target_project_id AND role = 'owner';
    UPDATE membership
    SET role = 'owner', asset_scope = 'all', sample_scope = 'all', edit_scope = 'all', expires_at = NULL,
        access_version = CASE WHEN asset_scope = 'all' AND sample_scope = 'all'
            THEN access_version ELSE gen_random_uuid() END
    WHERE project_id = target_project_id AND user_id = new_owner_id;
    DELETE FROM asset_assignment a USING membership m
    WHERE m.id = a.membership_id AND m.project_id = target_project_id AND m.user_id = new_owner_id;
    UPDATE project SET owner_id = new_owner_id WHERE id = target_project_id;
$$;

CREATE FUNCTION accept_invite(invite_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    UPDATE membership SET user_id = get_caller_id(), status = 'active', added_at = now()
    WHERE id = invite_id AND status = 'invited' AND email = get_caller_email()
        AND (expires_at IS NULL OR expires_at > now())
$$;

-- The key is prefixed with the caller's id, so a user cannot exhaust the limit of another.
CREATE FUNCTION increment_rate_limit(limit_key text) RETURNS integer
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    INSERT INTO rate_limit AS r
    VALUES (concat(get_caller_id(), ':', limit_key), 1, now() + interval '1 hour')
    ON CONFLICT (key) DO UPDATE SET
        request_count = CASE WHEN r.expires_at > now() THEN r.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN r.expires_at > now() THEN r.expires_at ELSE excluded.expires_at END
    RETURNING request_count
$$;
