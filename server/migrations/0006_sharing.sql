-- Inactive codes are kept, so that an old code never opens another collection.
CREATE TABLE share_codes (
    code text PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    show_selling_price boolean NOT NULL DEFAULT false,
    active boolean NOT NULL DEFAULT true,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    UNIQUE (owner_id, code)
);
CREATE UNIQUE INDEX ON share_codes (owner_id) WHERE active;

CREATE TABLE share_accesses (
    viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    owner_id uuid NOT NULL CHECK (owner_id <> viewer_id),
    code text NOT NULL,
    redeemed_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (viewer_id, owner_id),
    FOREIGN KEY (owner_id, code) REFERENCES share_codes (owner_id, code) ON DELETE CASCADE
);
CREATE INDEX ON share_accesses (owner_id, redeemed_at, viewer_id);

ALTER TABLE share_codes ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_codes ON share_codes USING (owner_id = (SELECT request_user_id()));
GRANT SELECT, INSERT, UPDATE ON share_codes TO exergo_request;

-- No INSERT: only the redemption of a code, which is privileged, grants access.
ALTER TABLE share_accesses ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_accesses ON share_accesses
    USING ((SELECT request_user_id()) IN (viewer_id, owner_id));
GRANT SELECT, DELETE ON share_accesses TO exergo_request;

-- The collections that the request's user may view. Every view below builds on it.
CREATE VIEW active_accesses AS
SELECT access.owner_id, access.redeemed_at, code.show_selling_price
FROM share_accesses access
JOIN share_codes code USING (owner_id, code)
WHERE access.viewer_id = (SELECT request_user_id()) AND code.active;

-- All that a viewer can read of a piece. It has no private column, and neither
-- revision nor updated_at, which would reveal that a private field changed.
CREATE VIEW shared_pieces AS
SELECT
    piece.id, piece.owner_id, piece.type, piece.denomination, piece.country,
    piece.country_code, piece.year, piece.condition, piece.title, piece.year_label,
    piece.grade_label, piece.mint_mark, piece.catalog_reference, piece.composition,
    piece.quantity, piece.created_at,
    CASE WHEN access.show_selling_price THEN piece.selling_price END AS selling_price,
    CASE WHEN access.show_selling_price THEN piece.currency END AS currency,
    to_json(ARRAY(
        SELECT photo_to_json(photos) FROM photos WHERE piece_id = piece.id ORDER BY position
    )) AS photos
FROM pieces piece
JOIN active_accesses access USING (owner_id);

CREATE VIEW shared_collections AS
SELECT
    access.owner_id, users.display_name, access.show_selling_price, access.redeemed_at,
    (SELECT count(*)::integer FROM pieces WHERE owner_id = access.owner_id) AS piece_count,
    to_json(ARRAY(
        SELECT photo_to_json(photos)
        FROM photos
        WHERE owner_id = access.owner_id AND piece_id IS NOT NULL AND position = 0
        ORDER BY created_at DESC
        LIMIT 4
    )) AS preview_photos
FROM active_accesses access
JOIN users ON users.id = access.owner_id;

CREATE VIEW readable_photos AS
SELECT id, storage_key, content_type
FROM photos
WHERE owner_id = (SELECT request_user_id())
    OR shop_item_id IS NOT NULL
    OR EXISTS (SELECT FROM active_accesses access WHERE access.owner_id = photos.owner_id);

-- The viewers of the collection of the request's user.
CREATE VIEW collection_viewers AS
SELECT access.owner_id, access.viewer_id, users.display_name, access.redeemed_at
FROM share_accesses access
JOIN users ON users.id = access.viewer_id
WHERE access.owner_id = (SELECT request_user_id());

GRANT SELECT
ON active_accesses, shared_pieces, shared_collections, readable_photos, collection_viewers
TO exergo_request;
