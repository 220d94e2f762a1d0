use axum::extract::State;
use exergo_catalog::{Condition, PieceType};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa::openapi::{Object, Type};
use uuid::Uuid;

use super::{
    AcquiredFrom, GradeLabel, Notes, SerialNumber, StorageLocation, Title, YearLabel, load_piece,
};
use crate::error::ApiResult;
use crate::models::input::{
    CalendarDate, CatalogReference, Composition, CountryCode, CountryName, CurrencyCode,
    Denomination, IntoValue, MintMark, Price, Quantity, Year, deserialize_present,
};
use crate::models::photo::{list_photo_ids, sort_photo_ids};
use crate::models::piece::{AiStatus, Piece};
use crate::models::piece_edit::{PieceEdit, PieceField};
use crate::models::session::AuthenticatedUser;
use crate::models::timestamp::Timestamp;
use crate::routes::extract::{Json, Path};
use crate::routes::guards::begin_write;
use crate::state::AppState;
use crate::{db, jobs};

/// An absent field keeps its value, and `null` clears one.
#[serde_with::apply(Option => #[serde(default, deserialize_with = "deserialize_present")])]
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdatePieceRequest {
    /// When the user made the edit. A time in the future counts as now.
    updated_at: Timestamp,
    #[serde(rename = "type")]
    #[schema(nullable = false)]
    piece_type: Option<PieceType>,
    #[schema(nullable = false)]
    currency: Option<CurrencyCode>,
    #[schema(inline, nullable = false)]
    quantity: Option<Quantity>,
    #[schema(nullable = false)]
    ai_status: Option<AiStatus>,
    #[schema(inline, nullable = false)]
    denomination: Option<Denomination>,
    #[schema(inline, nullable = false)]
    country: Option<CountryName>,
    country_code: Option<Option<CountryCode>>,
    year: Option<Option<Year>>,
    condition: Option<Option<Condition>>,
    #[schema(inline, nullable = false)]
    title: Option<Title>,
    #[schema(inline, nullable = false)]
    year_label: Option<YearLabel>,
    #[schema(inline, nullable = false)]
    grade_label: Option<GradeLabel>,
    #[schema(inline, nullable = false)]
    mint_mark: Option<MintMark>,
    #[schema(inline, nullable = false)]
    catalog_reference: Option<CatalogReference>,
    #[schema(inline, nullable = false)]
    composition: Option<Composition>,
    #[schema(inline, nullable = false)]
    notes: Option<Notes>,
    #[schema(inline)]
    price_paid: Option<Option<Price>>,
    #[schema(inline)]
    selling_price: Option<Option<Price>>,
    #[schema(inline, nullable = false)]
    acquired_from: Option<AcquiredFrom>,
    acquired_at: Option<Option<CalendarDate>>,
    #[schema(inline, nullable = false)]
    storage_location: Option<StorageLocation>,
    #[schema(inline, nullable = false)]
    serial_number: Option<SerialNumber>,
    #[schema(schema_with = build_dismissal_schema)]
    analysis_suggestion: Option<()>,
    /// The new order of the photos. Unknown ids are ignored, and unlisted photos go last.
    #[schema(nullable = false)]
    photo_ids: Option<Vec<Uuid>>,
}

fn build_dismissal_schema() -> Object {
    Object::builder()
        .schema_type(Type::Null)
        .description(Some("Dismisses the stored suggestion."))
        .build()
}

impl UpdatePieceRequest {
    #[rustfmt::skip] // One line for each field.
    fn merge_fields(self, piece: &mut Piece, edit: &mut PieceEdit) {
        use PieceField::*;
        edit.merge_field(Type, &mut piece.piece_type, self.piece_type);
        edit.merge_field(Currency, &mut piece.currency, self.currency.into_value());
        edit.merge_field(Quantity, &mut piece.quantity, self.quantity.into_value());
        edit.merge_field(AiStatus, &mut piece.ai_status, self.ai_status);
        edit.merge_field(Denomination, &mut piece.denomination, self.denomination.into_value());
        edit.merge_field(Country, &mut piece.country, self.country.into_value());
        edit.merge_field(CountryCode, &mut piece.country_code, self.country_code.into_value());
        edit.merge_field(Year, &mut piece.year, self.year.into_value());
        edit.merge_field(Condition, &mut piece.condition, self.condition);
        edit.merge_field(Title, &mut piece.title, self.title.into_value());
        edit.merge_field(YearLabel, &mut piece.year_label, self.year_label.into_value());
        edit.merge_field(GradeLabel, &mut piece.grade_label, self.grade_label.into_value());
        edit.merge_field(MintMark, &mut piece.mint_mark, self.mint_mark.into_value());
        edit.merge_field(CatalogReference, &mut piece.catalog_reference, self.catalog_reference.into_value());
        edit.merge_field(Composition, &mut piece.composition, self.composition.into_value());
        edit.merge_field(Notes, &mut piece.notes, self.notes.into_value());
        edit.merge_field(PricePaid, &mut piece.price_paid, self.price_paid.into_value());
        edit.merge_field(SellingPrice, &mut piece.selling_price, self.selling_price.into_value());
        edit.merge_field(AcquiredFrom, &mut piece.acquired_from, self.acquired_from.into_value());
        edit.merge_field(AcquiredAt, &mut piece.acquired_at, self.acquired_at.into_value());
        edit.merge_field(StorageLocation, &mut piece.storage_location, self.storage_location.into_value());
        edit.merge_field(SerialNumber, &mut piece.serial_number, self.serial_number.into_value());
        let dismissal = self.analysis_suggestion.map(|()| None);
        edit.merge_field(AnalysisSuggestion, &mut piece.analysis_suggestion, dismissal);
    }
}

/// Edit a piece. Each given field is applied unless it has a newer write than `updatedAt`.
#[utoipa::path(
    patch,
    path = "/pieces/{id}",
    operation_id = "updatePiece",
    responses((status = OK, body = Piece))
)]
pub async fn update_piece(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdatePieceRequest>,
) -> ApiResult<Json<Piece>> {
    let mut transaction = begin_write(&state, user.id).await?;
    let mut piece = load_piece(&mut transaction, user.id, id).await?;
    let timestamps = db::pieces::get_field_timestamps(&mut transaction, user.id, id).await?;

    let mut edit = PieceEdit::new(timestamps, request.updated_at);
    if let Some(requested_ids) = &request.photo_ids {
        let mut photo_ids = list_photo_ids(&piece.photos);
        let sorted_ids = sort_photo_ids(&piece.photos, requested_ids);
        edit.merge_field(PieceField::PhotoOrder, &mut photo_ids, Some(sorted_ids));
        db::photos::update_positions(&mut transaction, user.id, &photo_ids).await?;
    }
    request.merge_fields(&mut piece, &mut edit);
    db::pieces::update_piece(&mut transaction, user.id, &piece, &edit.timestamps).await?;

    jobs::enqueue_analysis_if_due(&mut transaction, user.id, &piece).await?;
    db::events::publish_piece_change(&mut transaction, user.id, edit.visibility).await?;
    let stored_piece = load_piece(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    Ok(Json(stored_piece))
}
