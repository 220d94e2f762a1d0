//! Regions to read again, chosen from the tokens found so far. The recogniser is much more accurate
//! on a tight crop than on a long line.

use crate::lexicon::data::Topic;
use crate::lexicon::numerals::COMMON_YEARS;
use crate::region::{Baseline, Region};
use crate::side::Token;

const MAX_DATE_COUNT: usize = 2;
const MIN_DATE_CONFIDENCE: f32 = 0.08;
/// For a numeral that may be the start of a date.
const PARTIAL_DATE_FACTOR: f32 = 0.3;
/// Larger numerals are face values.
const MAX_DATE_HEIGHT: f32 = 0.4;
/// Downward shift and height of each crop, in heights of the first reading.
const LINE_CROPS: [(f32, f32); 2] = [(0.0, 0.85), (0.0, 1.25)];
const ARC_CROPS: [(f32, f32); 3] = [(-0.18, 0.75), (0.15, 0.75), (0.0, 1.0)];
const MIN_UNIT_CONFIDENCE: f32 = 0.25;
/// Width and height of the windows above a unit.
const VALUE_WINDOWS: [(f32, f32); 3] = [(0.8, 0.4), (0.9, 0.65), (1.1, 0.95)];
/// Below one half, so that a window slightly overlaps the unit.
const VALUE_WINDOW_RISE: f32 = 0.45;
/// How far the value can be from its unit along the baseline.
const VALUE_DISTANCE: f32 = 0.6;
const RIM_VALUE_DISTANCE: f32 = 1.3;
const MIN_WORD_CONFIDENCE: f32 = 0.3;
const MAX_WORD_COUNT: usize = 3;
// In line heights.
const DATE_MARGIN: f32 = 0.7;
const MONTH_TO_YEAR_DISTANCE: f32 = 4.5;
const TITLE_TO_NAME_DISTANCE: f32 = 9.0;

/// Returns crops around the likeliest dates and halves of a date.
pub fn list_date_crops(tokens: &[Token]) -> Vec<Region> {
    let weigh_date = |token: &Token| match token.phrase.get_numeral() {
        _ if token.region.height > MAX_DATE_HEIGHT => 0.0,
        Some(value) if COMMON_YEARS.contains(&value) => token.confidence,
        Some(18.0 | 19.0 | 20.0 | 200.0) => PARTIAL_DATE_FACTOR * token.confidence,
        _ => 0.0,
    };
    let mut crops = Vec::new();
    for token in select_anchors(tokens, weigh_date, MIN_DATE_CONFIDENCE)
        .into_iter()
        .take(MAX_DATE_COUNT)
    {
        // A token ends at the centres of its first and last symbols, so a date is 3 pitches wide.
        let end = 3.0 / (token.phrase.classes.len() - 1) as f32;
        let date = token.region.slice_width(0.0, end);
        crops.extend(list_crops(date.pad_width(DATE_MARGIN * date.height)));
    }
    crops
}

/// Returns the regions before and above the likeliest unit, where its value is.
pub fn list_value_crops(tokens: &[Token]) -> Vec<Region> {
    let weigh_unit = |token: &Token| token.confidence * f32::from(token.phrase.is_unit_word());
    let Some(token) = select_anchors(tokens, weigh_unit, MIN_UNIT_CONFIDENCE)
        .first()
        .copied()
    else {
        return Vec::new();
    };
    let unit = token.region.pad_width(token.region.height / 2.0);
    let extend_backwards = |distance: f32| unit.slice_width(-distance / unit.width, 1.0);
    if unit.baseline != Baseline::Straight {
        return list_crops(extend_backwards(RIM_VALUE_DISTANCE));
    }
    let mut crops = vec![extend_backwards(VALUE_DISTANCE)];
    crops.extend(VALUE_WINDOWS.map(|(width, height)| Region {
        width,
        height,
        ..unit.shift_down(-VALUE_WINDOW_RISE * (unit.height + height))
    }));
    crops
}

/// Returns what follows each month or SERIES on a banknote, where its year is.
pub fn list_month_crops(tokens: &[Token]) -> Vec<Region> {
    select_topic_regions(tokens, Topic::Date)
        .map(|word| extend_forwards(word, MONTH_TO_YEAR_DISTANCE))
        .collect()
}

/// Returns what follows each BANK or REPUBLIC on its line and on the next, where the issuer is.
pub fn list_title_crops(tokens: &[Token]) -> Vec<Region> {
    select_topic_regions(tokens, Topic::Title)
        .map(|word| extend_forwards(word, TITLE_TO_NAME_DISTANCE))
        .flat_map(|line| [line, line.shift_down(line.height)])
        .collect()
}

fn select_topic_regions(tokens: &[Token], topic: Topic) -> impl Iterator<Item = Region> {
    let weigh_word = |token: &Token| token.confidence * f32::from(token.has_topic(topic));
    select_anchors(tokens, weigh_word, MIN_WORD_CONFIDENCE)
        .into_iter()
        .take(MAX_WORD_COUNT)
        .map(|token| token.region)
}

fn extend_forwards(word: Region, line_heights: f32) -> Region {
    let padded = word.pad_width(word.height / 2.0);
    padded.slice_width(0.0, 1.0 + line_heights * word.height / padded.width)
}

/// Returns the tokens of at least `min_weight`, highest weight first, without overlaps.
fn select_anchors(
    tokens: &[Token],
    weigh_token: impl Fn(&Token) -> f32,
    min_weight: f32,
) -> Vec<&Token> {
    let mut candidates: Vec<&Token> = tokens
        .iter()
        .filter(|token| weigh_token(token) >= min_weight)
        .collect();
    candidates.sort_by(|a, b| weigh_token(b).total_cmp(&weigh_token(a)));
    let mut anchors: Vec<&Token> = Vec::new();
    for candidate in candidates {
        if !anchors
            .iter()
            .any(|anchor| anchor.overlaps_token(candidate))
        {
            anchors.push(candidate);
        }
    }
    anchors
}

fn list_crops(region: Region) -> Vec<Region> {
    let crops: &[(f32, f32)] = if region.baseline == Baseline::Straight {
        &LINE_CROPS
    } else {
        &ARC_CROPS
    };
    crops
        .iter()
        .map(|(shift, scale)| Region {
            height: scale * region.height,
            ..region.shift_down(shift * region.height)
        })
        .collect()
}
