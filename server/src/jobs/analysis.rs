//! Analyses a piece that was saved with `aiStatus: pending`.

use exergo_catalog::Language;
use sqlx::types::Json;
use uuid::Uuid;

use super::{enqueue_analysis_if_due, is_analysis_due};
use crate::db;
use crate::error::ApiResult;
use crate::models::piece::{AiStatus, Piece, Suggestion};
use crate::models::piece_edit::Visibility;
use crate::photos::Rendition;
use crate::reader::MAX_PHOTOS_PER_ANALYSIS;
use crate::state::AppState;

pub async fn analyze_piece(state: &AppState, owner_id: Uuid, piece_id: Uuid) -> anyhow::Result<()> {
    let mut connection = state.database.acquire_privileged_connection().await?;
    let owner = db::users::find_user(&mut connection, owner_id).await?;
    let piece = db::pieces::find_piece(&mut connection, owner_id, piece_id).await?;
    drop(connection);
    let (Some(owner), Some(piece)) = (owner, piece.filter(is_analysis_due)) else {
        return Ok(());
    };

    let suggestion = read_photos(state, &piece, owner.language)
        .await
        .unwrap_or_else(|error| {
            tracing::error!(%piece_id, "analysis failed: {error:#}");
            None
        });
    store_result(state, owner_id, &piece, suggestion).await
}

fn list_analyzed_keys(piece: &Piece) -> Vec<Uuid> {
    let photos = piece.photos.iter().take(MAX_PHOTOS_PER_ANALYSIS);
    photos.map(|photo| photo.storage_key).collect()
}

async fn read_photos(
    state: &AppState,
    piece: &Piece,
    language: Language,
) -> ApiResult<Option<Suggestion>> {
    let mut files = Vec::new();
    for storage_key in list_analyzed_keys(piece) {
        let file = state
            .storage
            .open_file(storage_key, Rendition::Original)
            .await?;
        files.push(file.into_std().await);
    }
    state.analyzer.analyze_photos(files, language).await
}

/// Reloads the piece, since the user may have changed or deleted it during the analysis.
async fn store_result(
    state: &AppState,
    owner_id: Uuid,
    analyzed_piece: &Piece,
    suggestion: Option<Suggestion>,
) -> anyhow::Result<()> {
    let mut transaction = state.database.begin_privileged_transaction().await?;
    db::users::lock_user(&mut transaction, owner_id).await?;
    let piece = db::pieces::find_piece(&mut transaction, owner_id, analyzed_piece.id).await?;
    let Some(mut piece) = piece.filter(is_analysis_due) else {
        return Ok(());
    };

    if list_analyzed_keys(&piece) == list_analyzed_keys(analyzed_piece) {
        piece.ai_status = match suggestion {
            Some(_) => AiStatus::Done,
            None => AiStatus::Failed,
        };
        piece.analysis_suggestion = suggestion.map(Json);
        // The timestamps stay as they are, so the result never wins against a user's edit.
        let timestamps =
            db::pieces::get_field_timestamps(&mut transaction, owner_id, piece.id).await?;
        db::pieces::update_piece(&mut transaction, owner_id, &piece, &timestamps).await?;
        db::events::publish_piece_change(&mut transaction, owner_id, Visibility::Owner).await?;
    } else {
        enqueue_analysis_if_due(&mut transaction, owner_id, &piece).await?;
    }
    Ok(transaction.commit().await?)
}
