//! The document tree in `datasource.js`. The script is parsed as JSON5 and never evaluated.

use std::collections::{BTreeSet, HashMap};

use reqwest::Url;
use serde::Deserialize;
use serde_json::Value;

use crate::models::AipNode;
use crate::providers::{ProviderError, convert_records};
use crate::text::collapse_whitespace;

const ENGLISH: &str = "en-GB";
const POLISH: &str = "pl-PL";
pub const PAGE_SUFFIX: &str = "-en-GB.html";

#[derive(Default)]
pub struct DocumentTree {
    pub nodes: Vec<AipNode>,
    /// The sections that have a page, such as `ENR 4.4`.
    pub sections: BTreeSet<String>,
}

#[derive(Deserialize)]
struct MenuEntry {
    #[serde(default)]
    id: Value,
    title: String,
    href: Option<String>,
    children: Option<Vec<Value>>,
}

impl MenuEntry {
    /// The id without a language code, so that both menus agree on it.
    fn get_key(&self) -> Option<String> {
        (!self.id.is_null()).then(|| self.id.to_string().replace(ENGLISH, "").replace(POLISH, ""))
    }

    fn get_section(&self) -> Option<&str> {
        self.href
            .as_deref()?
            .split('#')
            .next()?
            .strip_suffix(PAGE_SUFFIX)
    }
}

/// Node ids are `id_prefix` followed by the node's index at each level: `VFR.2.0`.
pub fn parse_tree(
    script: &str,
    issue_url: &Url,
    id_prefix: &str,
) -> Result<DocumentTree, ProviderError> {
    let literal = script
        .split_once('=')
        .map_or(script, |(_, literal)| literal)
        .trim_end()
        .trim_end_matches(';');
    let datasource: Value = json5::from_str(literal)
        .map_err(|error| ProviderError::Malformed(format!("datasource.js: {error}")))?;
    let get_menu = |language: &str| {
        datasource["tabs"][0]["contents"][language]["menu"]
            .as_array()
            .cloned()
    };

    let mut builder = TreeBuilder {
        issue_url,
        id_prefix,
        polish_titles: HashMap::new(),
        tree: DocumentTree::default(),
    };
    builder.add_polish_titles(get_menu(POLISH));
    builder.add_nodes(get_menu(ENGLISH), None);
    Ok(builder.tree)
}

struct TreeBuilder<'a> {
    issue_url: &'a Url,
    id_prefix: &'a str,
    polish_titles: HashMap<String, String>,
    tree: DocumentTree,
}

impl TreeBuilder<'_> {
    fn add_polish_titles(&mut self, menu: Option<Vec<Value>>) {
        for entry in parse_menu(menu) {
            if let Some(key) = entry.get_key() {
                self.polish_titles
                    .entry(key)
                    .or_insert_with(|| collapse_whitespace(&entry.title));
            }
            self.add_polish_titles(entry.children);
        }
    }

    fn add_nodes(&mut self, menu: Option<Vec<Value>>, parent_id: Option<&str>) {
        for (index, entry) in parse_menu(menu).into_iter().enumerate() {
            let id = format!("{}.{index}", parent_id.unwrap_or(self.id_prefix));
            let section = entry.get_section();
            let pdf_url = section.and_then(|section| {
                self.issue_url
                    .join(&format!("documents/PDF/{section}.pdf"))
                    .ok()
            });
            self.tree.sections.extend(section.map(str::to_owned));
            self.tree.nodes.push(AipNode {
                id: id.clone(),
                parent_id: parent_id.map(str::to_owned),
                title: collapse_whitespace(&entry.title),
                title_pl: entry
                    .get_key()
                    .and_then(|key| self.polish_titles.get(&key).cloned()),
                pdf_url: pdf_url.map(String::from),
            });
            self.add_nodes(entry.children, Some(&id));
        }
    }
}

fn parse_menu(menu: Option<Vec<Value>>) -> Vec<MenuEntry> {
    convert_records(
        "eAIP menu entry",
        menu.unwrap_or_default(),
        serde_json::from_value,
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    const SCRIPT: &str = "const DATASOURCE = {\"tabs\": [{\"contents\": {
        \"en-GB\": {\"menu\": [{\"id\": \"ENR\", \"title\": \"ENR\t En-route\", \"href\": \"\", \"children\": [
            {\"title\": null},
            {\"id\": \"ENR 1.2en-GB\", \"title\": \"VFR, }\", \"href\": \"ENR 1.2-en-GB.html#top\",},
        ],},],},
        \"pl-PL\": {\"menu\": [{\"id\": \"ENR\", \"title\": \"Trasa\", \"children\": [
            {\"id\": \"ENR 1.2pl-PL\", \"title\": \"Loty z widocznością\"}]}]},
    }}]};\n";

    fn parse_nodes() -> Vec<AipNode> {
        parse_tree(SCRIPT, &"https://aip.test/issue/".parse().unwrap(), "VFR")
            .unwrap()
            .nodes
    }

    #[test]
    fn accepts_trailing_commas_and_tabs_and_skips_bad_entry() {
        let titles: Vec<String> = parse_nodes().into_iter().map(|node| node.title).collect();
        assert_eq!(titles, ["ENR En-route", "VFR, }"]);
    }

    #[test]
    fn links_child_to_parent_translation_and_pdf() {
        let nodes = parse_nodes();
        assert_eq!(nodes[0].pdf_url, None);
        assert_eq!(nodes[1].parent_id.as_ref(), Some(&nodes[0].id));
        assert_eq!(nodes[1].title_pl.as_deref(), Some("Loty z widocznością"));
        assert_eq!(
            nodes[1].pdf_url.as_deref(),
            Some("https://aip.test/issue/documents/PDF/ENR%201.2.pdf")
        );
    }
}
