//! `build_*` returns a valid request body with `overrides` applied. `create_*` sends one and
//! returns the record.

use std::net::SocketAddr;
use std::ops::Deref;

use chrono::Utc;
use reqwest::multipart::Form;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, TestResponse, build_file_part, build_jpeg, get_id};

pub const PASSWORD: &str = "correct horse battery";

/// A signed-in user. It dereferences to a [`Client`] that sends the user's access token.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub refresh_token: String,
    client: Client,
}

pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    for (key, value) in overrides.as_object().expect("overrides is an object") {
        base[key] = value.clone();
    }
    base
}

pub fn build_sign_up(overrides: Value) -> Value {
    let defaults = json!({
        "email": format!("{}@example.com", Uuid::new_v4()),
        "password": PASSWORD,
        "displayName": "Ana",
        "language": "en",
    });
    merge_json(defaults, overrides)
}

pub fn build_piece(overrides: Value) -> Value {
    let defaults = json!({
        "id": Uuid::new_v4(),
        "type": "coin",
        "currency": "EUR",
        "updatedAt": "2024-01-01T00:00:00.000Z",
    });
    merge_json(defaults, overrides)
}

pub fn build_item(overrides: Value) -> Value {
    let defaults = json!({
        "category": "coin",
        "title": "5 pesetas 1870",
        "description": "",
        "price": "45.00",
        "currency": "EUR",
        "stock": 1,
    });
    merge_json(defaults, overrides)
}

pub fn build_line(item: &Value, quantity: i32) -> Value {
    json!({ "itemId": item["id"], "qty": quantity, "price": item["price"] })
}

pub fn build_checkout(lines: &[Value], overrides: Value) -> Value {
    let defaults = json!({
        "checkoutId": Uuid::new_v4(),
        "lines": lines,
        "contactName": "Ana Ruiz",
        "contactEmail": "contact@example.com",
        "message": "",
    });
    merge_json(defaults, overrides)
}

/// `parent` is a piece or a shop item.
pub fn build_photo_form(photo_id: Uuid, parent: &Value, file: Vec<u8>) -> Form {
    let parent_field = if parent.get("sellerId").is_some() {
        "shopItemId"
    } else {
        "pieceId"
    };
    Form::new()
        .text("id", photo_id.to_string())
        .text(parent_field, get_id(parent).to_owned())
        .part("file", build_file_part(file))
}

/// Returns the path of `record` in the collection at `collection_path`.
pub fn build_path(collection_path: &str, record: &Value) -> String {
    format!("{collection_path}/{}", get_id(record))
}

impl Client {
    pub async fn sign_up(&self, overrides: Value) -> TestUser {
        let session = self
            .post("/auth/signup", build_sign_up(overrides))
            .await
            .json();
        TestUser {
            id: get_id(&session["user"]).parse().unwrap(),
            email: session["user"]["email"].as_str().unwrap().to_owned(),
            refresh_token: session["refreshToken"].as_str().unwrap().to_owned(),
            client: self.with_session(&session),
        }
    }

    pub async fn log_in(&self, email: &str, password: &str) -> TestResponse {
        self.post(
            "/auth/login",
            json!({ "email": email, "password": password }),
        )
        .await
    }

    pub async fn request_password_reset(&self, email: &str) -> TestResponse {
        self.post("/auth/reset", json!({ "email": email })).await
    }
}

impl Deref for TestUser {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

impl TestUser {
    /// Returns the same session as a client of the server at `address`.
    pub fn connect_to(&self, address: SocketAddr) -> Self {
        let mut user = self.clone();
        user.client.address = address;
        user
    }

    pub async fn create_second_session(&self) -> Client {
        self.with_session(&self.log_in(&self.email, PASSWORD).await.json())
    }

    pub async fn refresh_session(&self) -> TestResponse {
        self.post(
            "/auth/refresh",
            json!({ "refreshToken": self.refresh_token }),
        )
        .await
    }

    pub async fn log_out(&self) {
        self.post(
            "/auth/logout",
            json!({ "refreshToken": self.refresh_token }),
        )
        .await
        .assert_status(204);
    }

    pub async fn delete_account(&self) {
        self.delete("/account").await.assert_status(204);
    }

    pub async fn create_piece(&self, overrides: Value) -> Value {
        self.post("/pieces", build_piece(overrides)).await.json()
    }

    pub async fn get_piece(&self, piece: &Value) -> Value {
        self.get(&build_path("/pieces", piece)).await.json()
    }

    /// `updatedAt` defaults to now.
    pub async fn edit_piece(&self, piece: &Value, changes: Value) -> TestResponse {
        let body = merge_json(json!({ "updatedAt": Utc::now() }), changes);
        self.patch(&build_path("/pieces", piece), body).await
    }

    pub async fn delete_piece(&self, piece: &Value) -> TestResponse {
        self.delete(&build_path("/pieces", piece)).await
    }

    pub async fn upload_photo(&self, parent: &Value, file: Vec<u8>) -> TestResponse {
        self.post_form("/photos", build_photo_form(Uuid::new_v4(), parent, file))
            .await
    }

    pub async fn create_photo(&self, parent: &Value) -> Value {
        self.upload_photo(parent, build_jpeg()).await.json()
    }

    /// Returns the piece as it was before the upload, and its photo.
    pub async fn create_piece_with_photo(&self) -> (Value, Value) {
        let piece = self.create_piece(json!({})).await;
        let photo = self.create_photo(&piece).await;
        (piece, photo)
    }

    /// Returns the response statuses for the original, the medium rendition and the thumbnail.
    pub async fn get_rendition_statuses(&self, photo: &Value) -> [u16; 3] {
        let path = build_path("/photos", photo);
        [
            self.get(&path).await.status,
            self.get(&format!("{path}/medium")).await.status,
            self.get(&format!("{path}/thumb")).await.status,
        ]
    }

    pub async fn issue_share_code(&self) -> String {
        let share_code = self.post("/share/code", json!({})).await.json();
        share_code["code"].as_str().unwrap().to_owned()
    }

    pub async fn show_selling_prices(&self) {
        self.patch("/share/code", json!({ "showSellingPrice": true }))
            .await
            .assert_status(200);
    }

    pub async fn redeem_code(&self, code: &str) -> TestResponse {
        self.post("/share/redeem", json!({ "code": code })).await
    }

    pub async fn get_shared_pieces(&self, owner: &TestUser) -> TestResponse {
        self.get(&format!("/share/collections/{}/pieces", owner.id))
            .await
    }

    pub async fn create_item(&self, overrides: Value) -> Value {
        self.post("/shop/items", build_item(overrides)).await.json()
    }

    pub async fn edit_item(&self, item: &Value, changes: Value) -> TestResponse {
        self.patch(&build_path("/shop/items", item), changes).await
    }

    pub async fn get_item(&self, item: &Value) -> Value {
        self.get(&build_path("/shop/items", item)).await.json()
    }

    pub async fn submit_checkout(&self, lines: &[Value]) -> TestResponse {
        self.post("/orders", build_checkout(lines, json!({}))).await
    }

    /// Orders one unit of `item`.
    pub async fn create_order(&self, item: &Value) -> Value {
        self.submit_checkout(&[build_line(item, 1)]).await.json()["orders"][0].take()
    }

    pub async fn set_order_status(&self, order: &Value, status: &str) -> TestResponse {
        self.patch(&build_path("/orders", order), json!({ "status": status }))
            .await
    }
}
