CREATE TYPE order_status AS ENUM ('submitted', 'contacted', 'completed', 'cancelled');

CREATE TABLE orders (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    number integer NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY (START WITH 1001),
    checkout_id uuid NOT NULL,
    buyer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The buyer keeps the order when the seller's account is deleted.
    seller_id uuid REFERENCES users ON DELETE SET NULL,
    total numeric(22, 2) NOT NULL,
    currency text NOT NULL,
    contact_name text NOT NULL,
    contact_email text NOT NULL,
    contact_phone text,
    message text NOT NULL,
    status order_status NOT NULL DEFAULT 'submitted',
    -- An open order holds reserved stock.
    is_open boolean NOT NULL GENERATED ALWAYS AS (status IN ('submitted', 'contacted')) STORED,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    updated_at timestamptz(3) NOT NULL DEFAULT now(),
    UNIQUE (checkout_id, buyer_id, seller_id, currency)
);
CREATE INDEX ON orders (buyer_id, number);
CREATE INDEX ON orders (buyer_id) WHERE is_open;
CREATE INDEX ON orders (seller_id, number);
CREATE INDEX ON orders (seller_id, status, number);

-- Title and price are copies, and item_id has no foreign key: a line outlives its item.
CREATE TABLE order_lines (
    order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
    position integer NOT NULL,
    item_id uuid NOT NULL,
    title text NOT NULL,
    price numeric(14, 2) NOT NULL,
    quantity integer NOT NULL CHECK (quantity > 0),
    PRIMARY KEY (order_id, position)
);

-- Read-only for requests. Writes change another user's stock, so they are privileged.
ALTER TABLE orders ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_orders ON orders USING ((SELECT request_user_id()) IN (buyer_id, seller_id));

ALTER TABLE order_lines ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_order_lines ON order_lines
    USING ((SELECT true FROM orders WHERE orders.id = order_lines.order_id));

GRANT SELECT ON orders, order_lines TO exergo_request;
