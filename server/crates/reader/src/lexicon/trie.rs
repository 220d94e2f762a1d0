use std::collections::BTreeMap;
use std::sync::LazyLock;

use super::phrases::{PHRASES, Phrase};
use crate::ocr::alphabet::Class;

/// Every phrase, arranged so that a common prefix is aligned once.
pub static TRIE: LazyLock<Node> = LazyLock::new(|| {
    let mut root = Node::default();
    for phrase in PHRASES.iter() {
        let leaf = phrase.classes.iter().fold(&mut root, |node, &class| {
            node.children.entry(class).or_default()
        });
        leaf.phrase = Some(phrase);
    }
    root
});

#[derive(Default)]
pub struct Node {
    pub children: BTreeMap<Class, Node>,
    pub phrase: Option<&'static Phrase>,
}
