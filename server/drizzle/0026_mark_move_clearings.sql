-- The edit with which a move cleared a hole was recognised by its time. It now has originalEditedAt 0.
UPDATE "score_entries" SET "edits" = (
  SELECT coalesce(jsonb_agg(
    CASE WHEN NOT "edit" ? 'originalEditedAt' AND "edit" -> 'strokes' = 'null' AND EXISTS (
      SELECT FROM "score_moves"
      WHERE "flight_id" = "rounds"."flight_id"
        AND ("edit" ->> 'editedAt')::numeric - extract(epoch FROM "moved_at") * 1000 BETWEEN 0 AND 1000
    ) THEN "edit" || '{"originalEditedAt": 0}' ELSE "edit" END
    ORDER BY "edit_index"
  ), '[]')
  FROM jsonb_array_elements("edits") WITH ORDINALITY AS "elements"("edit", "edit_index")
)
FROM "rounds"
WHERE "rounds"."id" = "round_id" AND "rounds"."flight_id" IN (SELECT "flight_id" FROM "score_moves");
