//! Tables in eAIP pages: the chart list of an aerodrome, and the points of ENR 4.4.

use std::collections::HashSet;
use std::sync::LazyLock;

use chrono::NaiveDate;
use reqwest::Url;
use scraper::{ElementRef, Html, Node, Selector};
use serde::Serialize;

use crate::coordinates::find_coordinates;
use crate::models::Chart;
use crate::providers::convert_records;
use crate::text::collapse_whitespace;

static ROW: LazyLock<Selector> = LazyLock::new(|| parse_selector("tr"));
static TABLE: LazyLock<Selector> = LazyLock::new(|| parse_selector("table"));
static LINK: LazyLock<Selector> = LazyLock::new(|| parse_selector("a[href]"));
/// An amended page also holds the content that the amendment removed.
static DELETED: LazyLock<Selector> = LazyLock::new(|| parse_selector(".AmdtDeletedAIRAC, del"));
static LINE_BREAK: LazyLock<Selector> = LazyLock::new(|| parse_selector("br, p, div"));

#[derive(Debug, PartialEq, Serialize)]
pub struct IfrPoint {
    pub code: String,
    pub lat: f64,
    pub lon: f64,
}

/// Returns the PDFs that the rows of an aerodrome page link to on the host of `page_url`.
pub fn parse_charts(html: &str, page_url: &Url, effective_date: NaiveDate) -> Vec<Chart> {
    let document = parse_current_content(html);
    let mut seen_urls = HashSet::new();
    list_rows(&document)
        .filter_map(|row| {
            let url = row
                .select(&LINK)
                .find_map(|link| resolve_pdf_link(link, page_url))?;
            let title = row
                .child_elements()
                .map(read_text)
                .find(|text| !text.is_empty())?;
            Some(Chart {
                title,
                url: url.into(),
                effective_date: Some(effective_date),
            })
        })
        .filter(|chart| seen_urls.insert(chart.url.clone()))
        .collect()
}

/// Returns the rows with a five-character name in the first cell and coordinates in the second.
pub fn parse_ifr_points(html: &str) -> Vec<IfrPoint> {
    let document = parse_current_content(html);
    let named_rows = list_rows(&document).filter_map(|row| {
        let mut cells = row.child_elements().map(read_text);
        let code = cells.next()?.split(' ').next()?.to_owned();
        let is_name_code = code.len() == 5
            && code
                .bytes()
                .all(|byte| byte.is_ascii_uppercase() || byte.is_ascii_digit());
        is_name_code.then_some((code, cells.next()?))
    });
    convert_records(
        "IFR point",
        named_rows,
        |(code, text)| match find_coordinates(&text).as_slice() {
            [found] => Ok(IfrPoint {
                code,
                lat: found.position[1],
                lon: found.position[0],
            }),
            _ => Err(format!("{code} has no single position in {text:?}")),
        },
    )
}

fn parse_current_content(html: &str) -> Html {
    let mut document = Html::parse_document(html);
    let deleted_ids: Vec<_> = document
        .select(&DELETED)
        .map(|element| element.id())
        .collect();
    for id in deleted_ids {
        document
            .tree
            .get_mut(id)
            .expect("the id is from this tree")
            .detach();
    }
    document
}

/// Skips the rows of layout tables, which wrap the data tables.
fn list_rows(document: &Html) -> impl Iterator<Item = ElementRef<'_>> {
    document
        .root_element()
        .select(&ROW)
        .filter(|row| row.select(&TABLE).next().is_none())
}

fn resolve_pdf_link(link: ElementRef, page_url: &Url) -> Option<Url> {
    let url = page_url.join(link.attr("href")?).ok()?;
    (url.origin() == page_url.origin() && url.path().to_ascii_lowercase().ends_with(".pdf"))
        .then_some(url)
}

fn read_text(cell: ElementRef) -> String {
    let text: String = cell
        .descendants()
        .map(|node| match node.value() {
            Node::Text(text) => &**text,
            _ if ElementRef::wrap(node).is_some_and(|element| LINE_BREAK.matches(&element)) => " ",
            _ => "",
        })
        .collect();
    collapse_whitespace(&text)
}

fn parse_selector(selector: &str) -> Selector {
    Selector::parse(selector).expect("the selector is a valid constant")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_chart_rows(rows: &str) -> Vec<(String, String)> {
        let html =
            format!("<table><tr><td>Section 4.13</td><td><table>{rows}</table></td></tr></table>");
        let page_url = "https://aip.test/issue/eAIP/page.html".parse().unwrap();
        parse_charts(&html, &page_url, NaiveDate::MIN)
            .into_iter()
            .map(|chart| (chart.title, chart.url))
            .collect()
    }

    #[test]
    fn reads_chart_title_and_resolves_link() {
        let charts = parse_chart_rows(
            r#"<tr><td><p>ILS II &amp; III</p><p>RWY <span class="AmdtDeletedAIRAC">12</span>11</p></td>
               <td><a href="../documents/AIP VFR/2-1.pdf"><img></a></td></tr>"#,
        );
        let expected = (
            "ILS II & III RWY 11".to_owned(),
            "https://aip.test/issue/documents/AIP%20VFR/2-1.pdf".to_owned(),
        );
        assert_eq!(charts, [expected]);
    }

    #[test]
    fn skips_deleted_and_external_links() {
        let charts = parse_chart_rows(
            r#"<tr class="AmdtDeletedAIRAC"><td>WITHDRAWN</td><td><a href="../documents/1.pdf"></a></td></tr>
               <tr><td>PRICE LIST</td><td><a href="https://operator.test/prices.pdf"></a></td></tr>"#,
        );
        assert!(charts.is_empty());
    }

    #[test]
    fn accepts_alphanumeric_point_name() {
        let points =
            parse_ifr_points("<table><tr><td>WA123</td><td>523000N 0201500E</td></tr></table>");
        assert_eq!(points[0].code, "WA123");
    }

    #[test]
    fn reads_amended_position_and_skips_unreadable_row() {
        let points = parse_ifr_points(
            "<table><tr><th>Name-code</th><th>Coordinates</th></tr>
             <tr><td>TESTA</td><td><del>510000N 0190000E</del>523000N<br>0201500E</td></tr>
             <tr><td>TESTB</td><td>5230N</td></tr></table>",
        );
        assert_eq!(
            points,
            [IfrPoint {
                code: "TESTA".to_owned(),
                lat: 52.5,
                lon: 20.25
            }]
        );
    }
}
