CREATE TABLE photos (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    piece_id uuid REFERENCES pieces ON DELETE CASCADE,
    shop_item_id uuid REFERENCES shop_items ON DELETE CASCADE,
    storage_key uuid NOT NULL UNIQUE,
    -- Of the original. The other renditions are JPEG.
    content_type text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    crop jsonb,
    position integer NOT NULL CHECK (position BETWEEN 0 AND 7),
    created_at timestamptz(3) NOT NULL DEFAULT now(),

    CHECK (num_nonnulls(piece_id, shop_item_id) = 1),
    -- Deferrable, so that one statement can swap two positions.
    UNIQUE (piece_id, position) DEFERRABLE,
    UNIQUE (shop_item_id, position) DEFERRABLE
);
CREATE INDEX ON photos (owner_id, created_at);

ALTER TABLE photos ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_photos ON photos USING (owner_id = (SELECT request_user_id()));
GRANT SELECT, INSERT, UPDATE, DELETE ON photos TO exergo_request;

-- A photo in the shape of the API's Photo, for queries that embed photos.
CREATE FUNCTION photo_to_json(photo photos) RETURNS json
LANGUAGE sql STABLE
RETURN json_build_object(
    'id', photo.id,
    'storageKey', photo.storage_key,
    'width', photo.width,
    'height', photo.height,
    'position', photo.position,
    'crop', photo.crop
);

-- Every user may see these. Those of archived items remain, since orders show them.
CREATE VIEW shop_photos AS
SELECT shop_item_id, position, photo_to_json(photos) AS photo
FROM photos
WHERE shop_item_id IS NOT NULL;

GRANT SELECT ON shop_photos TO exergo_request;
