CREATE TABLE server_state (
    id boolean PRIMARY KEY DEFAULT true CHECK (id),
    epoch uuid NOT NULL DEFAULT gen_random_uuid(),
    app_role text NOT NULL
);

CREATE TABLE account (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    display_name text,
    public_key text,
    created_at timestamptz NOT NULL
);

CREATE TABLE account_password (
    user_id uuid PRIMARY KEY REFERENCES account ON DELETE CASCADE,
    password_hash text NOT NULL
);

CREATE TABLE account_key (
    user_id uuid REFERENCES account ON DELETE CASCADE,
    public_key text,
    encrypted_private_key text NOT NULL,
    PRIMARY KEY (user_id, public_key)
);

CREATE TABLE device_session (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES account ON DELETE CASCADE,
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON device_session (user_id);

CREATE TABLE sign_in_code (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit (
    key text PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE project (
    id uuid PRIMARY KEY,
    owner_id uuid,
    owner_role text NOT NULL DEFAULT 'owner' CHECK (owner_role = 'owner'),
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    CHECK ((deleted_at IS NULL) = (owner_id IS NOT NULL))
);

CREATE TABLE project_counter (
    project_id uuid PRIMARY KEY REFERENCES project ON DELETE CASCADE,
    change_seq bigint NOT NULL DEFAULT 0
);

CREATE TABLE project_key_state (
    project_id uuid PRIMARY KEY REFERENCES project ON DELETE CASCADE,
    key_version integer NOT NULL DEFAULT 1,
    revision integer NOT NULL DEFAULT 1,
    approved_keys text NOT NULL
);

CREATE TABLE membership (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    project_id uuid NOT NULL REFERENCES project ON DELETE CASCADE,
    user_id uuid REFERENCES account ON DELETE CASCADE,
    email text NOT NULL,
    role text NOT NULL CHECK (role IN ('owner', 'admin', 'editor', 'viewer')),
    status text NOT NULL CHECK (status IN ('invited', 'active')),
    asset_scope text NOT NULL DEFAULT 'all' CHECK (asset_scope IN ('all', 'assigned')),
    sample_scope text NOT NULL DEFAULT 'all' CHECK (sample_scope IN ('all', 'own')),
    edit_scope text NOT NULL DEFAULT 'all' CHECK (edit_scope IN ('all', 'own')),
    expires_at timestamptz,
    -- Random, not a counter: a member who is removed and invited again must not repeat a value.
    access_version uuid NOT NULL DEFAULT gen_random_uuid(),
    inviter_name text NOT NULL DEFAULT '',
    added_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (project_id, email),
    UNIQUE (user_id, project_id),
    UNIQUE (project_id, user_id, role),
    CHECK ((status = 'active') = (user_id IS NOT NULL)),
    CONSTRAINT managers_are_unrestricted CHECK (
        role IN ('editor', 'viewer')
        OR (asset_scope = 'all' AND sample_scope = 'all' AND edit_scope = 'all' AND expires_at IS NULL)
    )
);
CREATE INDEX ON membership (email);

-- Exactly one Owner: the index allows at most one, and the foreign key requires at least one.
CREATE UNIQUE INDEX membership_single_owner ON membership (project_id) WHERE role = 'owner';
ALTER TABLE project ADD CONSTRAINT project_has_owner FOREIGN KEY (id, owner_id, owner_role)
    REFERENCES membership (project_id, user_id, role) DEFERRABLE INITIALLY DEFERRED;

-- A grant outlives its membership and account: that is how a required rotation is detected.
CREATE TABLE key_grant (
    project_id uuid REFERENCES project ON DELETE CASCADE,
    user_id uuid,
    public_key text,
    key_version integer NOT NULL,
    ciphertext text NOT NULL,
    PRIMARY KEY (project_id, user_id, public_key)
);

CREATE TABLE record (
    id uuid PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES project ON DELETE CASCADE,
    collection text NOT NULL,
    asset_id uuid,
    sample_id uuid,
    created_by uuid NOT NULL,
    updated_by uuid NOT NULL,
    updated_at bigint NOT NULL,
    received_at timestamptz NOT NULL,
    deleted boolean NOT NULL,
    key_version integer NOT NULL,
    code_hash text COLLATE "C",
    write_id uuid NOT NULL,
    change_seq bigint NOT NULL,
    ciphertext text NOT NULL,
    -- Deferrable, so that one batch can swap two codes.
    CONSTRAINT record_unique_code UNIQUE (project_id, code_hash) DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT settings_are_not_deleted CHECK (NOT deleted OR collection NOT IN ('project', 'sample_field')),
    -- The scope policies read asset_id and sample_id, so a record cannot omit them.
    CONSTRAINT record_parents CHECK (
        CASE collection
            WHEN 'project' THEN id = project_id AND asset_id IS NULL AND sample_id IS NULL
            WHEN 'sample_field' THEN asset_id IS NULL AND sample_id IS NULL
            WHEN 'shape' THEN asset_id IS NULL AND sample_id IS NULL
            WHEN 'asset' THEN asset_id IS NOT DISTINCT FROM id AND sample_id IS NULL
            WHEN 'sample' THEN asset_id IS NOT NULL AND sample_id IS NOT DISTINCT FROM id
            WHEN 'photo' THEN asset_id IS NOT NULL
            ELSE false
        END
    )
);
CREATE INDEX record_changes ON record (project_id, change_seq);
CREATE INDEX record_counts ON record (project_id, collection)
    WHERE collection IN ('asset', 'sample_field') AND NOT deleted;

CREATE TABLE record_revision (
    LIKE record INCLUDING CONSTRAINTS,
    is_superseded boolean NOT NULL,
    PRIMARY KEY (id, write_id),
    FOREIGN KEY (id) REFERENCES record ON DELETE CASCADE
);

CREATE TABLE asset_assignment (
    membership_id uuid REFERENCES membership ON DELETE CASCADE,
    -- Deferred, because a scoped Editor's new asset is assigned before it is inserted.
    asset_id uuid REFERENCES record ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    PRIMARY KEY (membership_id, asset_id)
);
CREATE INDEX ON asset_assignment (asset_id);

CREATE TABLE access_event (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    project_id uuid NOT NULL REFERENCES project ON DELETE CASCADE,
    action text NOT NULL,
    actor_id uuid NOT NULL,
    actor_name text NOT NULL,
    subject_name text,
    access jsonb,
    assigned_asset_count integer,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON access_event (project_id, id);
