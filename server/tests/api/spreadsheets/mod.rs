mod export;
mod import;
mod refusals;
mod round_trip;
mod undo;

use reqwest::multipart::{Form, Part};
use serde_json::Value;

use crate::harness::{Client, TestResponse};

/// Two pieces, and a row without a denomination.
const FILE: &str = "País;Valor facial;Año;Precio pagado\n\
    España;5 pesetas;1957*74;1,50\n\
    Chile;;;\n\
    Perú;1 sol;1950;regalo\n";
const AMBIGUOUS_FILE: &str = "Denomination,Price paid\n8 reales,1.250\n";

fn build_form(file: impl Into<Vec<u8>>) -> Form {
    Form::new().part(
        "file",
        Part::bytes(file.into()).file_name("mi%20colecci%C3%B3n.csv"),
    )
}

async fn import_file(client: &Client, file: impl Into<Vec<u8>>) -> TestResponse {
    client.post_form("/imports", build_form(file)).await
}

async fn list_pieces(client: &Client) -> Value {
    client.get_all_pages("/pieces", "pieces").await
}
