//! Clean-up of the names in the exports.

use crate::text::collapse_whitespace;

/// Polish prepositions and abbreviations that stay in lower case inside a place name.
const LOWER_CASE_WORDS: [&str; 10] = ["w", "we", "k", "n", "i", "im", "na", "nad", "pod", "koło"];

/// Collapses whitespace, and repairs UTF-8 text that was once decoded as Latin-1.
pub fn clean_text(text: &str) -> String {
    let latin1_bytes: Option<Vec<u8>> = text
        .chars()
        .map(|character| u8::try_from(character).ok())
        .collect();
    let repaired = latin1_bytes.and_then(|bytes| String::from_utf8(bytes).ok());
    collapse_whitespace(repaired.as_deref().unwrap_or(text))
}

/// Turns `KRAKÓW/BALICE` into `Kraków-Balice`. A name that has lower-case letters is kept.
pub fn convert_to_display_case(name: &str) -> String {
    if name.chars().any(char::is_lowercase) {
        return name.to_owned();
    }
    let is_separator = |character: char| !character.is_alphanumeric();
    let mut display_name = String::new();
    for token in name.split_inclusive(is_separator) {
        let word = token.trim_end_matches(is_separator);
        let separator = &token[word.len()..];
        let lower_case = word.to_lowercase();
        let is_inner_word = !display_name.is_empty() && !separator.is_empty();
        if is_inner_word && LOWER_CASE_WORDS.contains(&lower_case.as_str()) {
            display_name += &(lower_case + separator);
        } else {
            display_name += &(capitalize_word(word) + &separator.replace('/', "-"));
        }
    }
    display_name
}

fn capitalize_word(word: &str) -> String {
    let is_roman_numeral = word.chars().all(|character| "IVX".contains(character));
    if is_roman_numeral {
        return word.to_owned();
    }
    let mut characters = word.chars();
    characters.next().into_iter().collect::<String>() + &characters.as_str().to_lowercase()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn capitalizes_each_part_of_name() {
        assert_eq!(convert_to_display_case("ŁÓDŹ/LUBLINEK"), "Łódź-Lublinek");
    }

    #[test]
    fn keeps_prepositions_in_lower_case() {
        assert_eq!(
            convert_to_display_case("POBIEDNIK K/KRAKOWA"),
            "Pobiednik k/Krakowa"
        );
    }

    #[test]
    fn keeps_roman_numeral() {
        assert_eq!(convert_to_display_case("NOWA WOLA II"), "Nowa Wola II");
    }

    #[test]
    fn repairs_text_decoded_as_latin1() {
        assert_eq!(clean_text("GÃ\u{93}RA"), "GÓRA");
    }

    #[test]
    fn keeps_correct_diacritics() {
        assert_eq!(clean_text(" GÓRA  KALWARIA"), "GÓRA KALWARIA");
    }
}
