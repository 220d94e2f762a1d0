CREATE TYPE shop_category AS ENUM ('coin', 'banknote', 'material', 'publication');
CREATE TYPE shop_item_status AS ENUM ('active', 'archived');

-- Ignores case and accents. No stemming, since items mix languages.
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE TEXT SEARCH CONFIGURATION shop_search (COPY = simple);
ALTER TEXT SEARCH CONFIGURATION shop_search ALTER MAPPING FOR word, numword WITH unaccent, simple;

CREATE TABLE shop_items (
    id uuid PRIMARY KEY,
    seller_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    category shop_category NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    price numeric(14, 2) NOT NULL CHECK (price >= 0),
    currency text NOT NULL,
    stock integer NOT NULL CHECK (stock >= 0),
    status shop_item_status NOT NULL DEFAULT 'active',

    denomination text,
    country text,
    country_code text,
    year integer,
    condition piece_condition,
    catalog_reference text,
    mint_mark text,
    composition text,
    weight_grams numeric,
    diameter_millimeters numeric,
    mintage numeric,

    created_at timestamptz(3) NOT NULL DEFAULT now(),
    -- Punctuation becomes a space, so that "KM-786" is the words "km" and "786".
    search_vector tsvector NOT NULL GENERATED ALWAYS AS (
        to_tsvector('shop_search', regexp_replace(
            title
                || ' ' || coalesce(denomination, '')
                || ' ' || coalesce(country, '')
                || ' ' || issuer_names
                || ' ' || coalesce(year::text, '')
                || ' ' || coalesce(catalog_reference, '')
                || ' ' || coalesce(composition, ''),
            '[[:punct:]]', ' ', 'g'
        ))
    ) STORED,
    -- The names of country_code in both languages, so that "Spain" finds "España".
    issuer_names text NOT NULL DEFAULT ''
);
CREATE INDEX ON shop_items (seller_id, created_at, id);
CREATE INDEX ON shop_items (created_at, id) WHERE status = 'active';
CREATE INDEX ON shop_items (price, id) WHERE status = 'active';
CREATE INDEX ON shop_items (category, created_at, id) WHERE status = 'active';
CREATE INDEX ON shop_items (category, price, id) WHERE status = 'active';
CREATE INDEX ON shop_items USING gin (search_vector) WITH (fastupdate = off);

ALTER TABLE shop_items ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_items ON shop_items USING (seller_id = (SELECT request_user_id()));
GRANT SELECT, INSERT, UPDATE ON shop_items TO exergo_request;

-- A view reads with its owner's privileges, so its WHERE clause is the policy.
CREATE VIEW visible_shop_items AS
SELECT * FROM shop_items WHERE status = 'active' OR seller_id = (SELECT request_user_id());

CREATE VIEW sellers AS
SELECT id, display_name FROM users WHERE role = 'seller';

GRANT SELECT ON visible_shop_items, sellers TO exergo_request;
