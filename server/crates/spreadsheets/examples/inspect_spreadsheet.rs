//! Prints the pieces and the report that importing a file would produce.
//!
//!     cargo run --example inspect_spreadsheet -- collection.xlsx

use std::error::Error;

use exergo_spreadsheets::{ImportOptions, Table, convert_table};

fn main() -> Result<(), Box<dyn Error>> {
    let path = std::env::args_os()
        .nth(1)
        .ok_or("usage: inspect_spreadsheet FILE")?;
    let table = Table::from_bytes(&std::fs::read(path)?)?;
    let options = ImportOptions {
        column_mapping: Vec::new(),
        default_currency: "EUR".to_owned(),
        existing_piece_ids: Default::default(),
        now: chrono::Utc::now(),
    };
    println!("{:#?}", convert_table(&table, &options)?);
    Ok(())
}
