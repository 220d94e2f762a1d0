//! Colnect writes one row for all the lists that a piece is on.

const MAX_LIST_COUNT: usize = 20;

/// Splits a status such as "Collection,Swap". Yields at least one name.
pub fn split_list_names(status: &str) -> impl Iterator<Item = &str> {
    status.splitn(MAX_LIST_COUNT, ',').map(str::trim)
}

/// Splits a cell such as "[1],[2]", which has one item per list.
pub fn split_list_items(text: &str) -> Option<Vec<&str>> {
    let items = text.strip_prefix('[')?.strip_suffix(']')?;
    Some(items.splitn(MAX_LIST_COUNT, "],[").map(str::trim).collect())
}
