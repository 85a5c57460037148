-- A trigger keeps the count exact under concurrent writes, and also for writes of a server version that has no quota.
CREATE FUNCTION "count_stored_bytes"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE "users"
	SET "stored_bytes" = "stored_bytes" + coalesce(octet_length(NEW."record_json"), 0) - coalesce(octet_length(OLD."record_json"), 0)
	WHERE "id" = coalesce(NEW."user_id", OLD."user_id");
	RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER "count_stored_bytes" AFTER INSERT OR UPDATE OR DELETE ON "sessions"
FOR EACH ROW EXECUTE FUNCTION "count_stored_bytes"();
--> statement-breakpoint
UPDATE "users"
SET "stored_bytes" = (SELECT coalesce(sum(octet_length("record_json")), 0) FROM "sessions" WHERE "user_id" = "users"."id");
