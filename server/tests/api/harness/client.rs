use std::net::SocketAddr;

use reqwest::header::HeaderMap;
use reqwest::multipart::Form;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

use super::openapi::assert_response_matches_schema;

#[derive(Clone)]
pub struct Client {
    pub address: SocketAddr,
    pub access_token: Option<String>,
    http: reqwest::Client,
}

#[must_use = "a test must check the response"]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Vec<u8>,
}

impl Client {
    pub fn new(address: SocketAddr) -> Self {
        Self {
            address,
            access_token: None,
            http: reqwest::Client::builder().no_proxy().build().unwrap(),
        }
    }

    /// Returns a client that sends the access token of `session`.
    pub fn with_session(&self, session: &Value) -> Self {
        let access_token = session["accessToken"].as_str().unwrap().to_owned();
        Self {
            access_token: Some(access_token),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("http://{}{path}", self.address));
        match &self.access_token {
            Some(access_token) => request.bearer_auth(access_token),
            None => request,
        }
    }

    /// Also asserts that the response is one that `openapi.json` describes.
    pub async fn send(&self, request: RequestBuilder) -> TestResponse {
        let request = request.build().unwrap();
        let (method, url) = (request.method().clone(), request.url().clone());
        let response = self.http.execute(request).await.unwrap();
        let response = TestResponse {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: response.bytes().await.unwrap().into(),
        };
        assert_response_matches_schema(&method, url.path(), &response);
        response
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send(self.build_request(Method::POST, path).json(&body))
            .await
    }

    pub async fn post_form(&self, path: &str, form: Form) -> TestResponse {
        self.send(self.build_request(Method::POST, path).multipart(form))
            .await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.send(self.build_request(Method::PATCH, path).json(&body))
            .await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.send(self.build_request(Method::DELETE, path)).await
    }

    /// Follows `cursor` to the last page and returns the rows under `key` of every page.
    pub async fn get_all_pages(&self, path: &str, key: &str) -> Value {
        let mut rows = Vec::new();
        let mut page = self.get(path).await.json();
        loop {
            rows.extend_from_slice(page[key].as_array().unwrap());
            if page["hasMore"] == false {
                return rows.into();
            }
            let request = self
                .build_request(Method::GET, path)
                .query(&[("cursor", &page["cursor"])]);
            page = self.send(request).await.json();
        }
    }
}

impl TestResponse {
    pub fn text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    /// Asserts a status of 2xx and parses the body.
    #[track_caller]
    pub fn json(&self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "status {}: {}",
            self.status,
            self.text()
        );
        serde_json::from_slice(&self.body).unwrap()
    }

    #[track_caller]
    pub fn assert_status(&self, expected_status: u16) {
        assert_eq!(self.status, expected_status, "body: {}", self.text());
    }

    /// Returns the error body.
    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) -> Value {
        self.assert_status(expected_status);
        let body: Value = serde_json::from_slice(&self.body).unwrap();
        assert_eq!(body["code"], expected_code, "body: {body}");
        body
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field_name: &str) {
        let body = self.assert_error(422, "validation_failed");
        let message = body["message"].as_str().unwrap();
        assert!(
            message.contains(&format!("{field_name}: ")),
            "message: {message}"
        );
    }
}
