-- +goose Up
-- Most calls start by checking a session, which reads no user once the session holds the role.
-- The foreign key keeps the copy equal to the user's.
ALTER TABLE users ADD UNIQUE (id, role);
ALTER TABLE sessions ADD COLUMN role text;
UPDATE sessions SET role = users.role FROM users WHERE users.id = sessions.user_id;
ALTER TABLE sessions
    ALTER COLUMN role SET NOT NULL,
    DROP CONSTRAINT sessions_user_id_fkey,
    ADD FOREIGN KEY (user_id, role) REFERENCES users (id, role) ON UPDATE CASCADE ON DELETE CASCADE;

-- +goose StatementBegin
CREATE FUNCTION copy_user_role() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    SELECT role INTO NEW.role FROM users WHERE id = NEW.user_id;
    RETURN NEW;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER sessions_copy_user_role BEFORE INSERT ON sessions
FOR EACH ROW WHEN (NEW.role IS NULL) EXECUTE FUNCTION copy_user_role();

-- +goose Down
DROP FUNCTION copy_user_role CASCADE;
ALTER TABLE sessions DROP COLUMN role, ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE;
ALTER TABLE users DROP CONSTRAINT users_id_role_key;
