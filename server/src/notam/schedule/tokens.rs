//! Lexer for item D.

use std::sync::LazyLock;

use chrono::{Month, Weekday};
use regex::Regex;

/// A time of day in UTC, or an offset from a solar event.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum TimeOfDay {
    Clock { minutes: i64 },
    Sunrise { offset_minutes: i64 },
    Sunset { offset_minutes: i64 },
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Token {
    Month(u32),
    DayOfMonth(u32),
    Weekday(Weekday),
    Time(TimeOfDay),
    Daily,
    H24,
    Except,
    Dash,
}

static LEXEME: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?<event>SR|SS)\s*(?<sign>PLUS|MINUS)\s*(?<offset>[0-9]{1,3})\b|[A-Z0-9]+|\S")
        .expect("LEXEME is a valid pattern")
});

/// Words and punctuation that do not change the meaning of a schedule.
const IGNORED_LEXEMES: [&str; 5] = [",", ".", "AND", "EVERY", "UTC"];

/// Returns `None` if `text` holds an unknown word or an impossible date or time.
pub fn tokenize(text: &str) -> Option<Vec<Token>> {
    LEXEME
        .captures_iter(&text.to_ascii_uppercase())
        .filter(|captures| !IGNORED_LEXEMES.contains(&&captures[0]))
        .map(|captures| match captures.name("event") {
            Some(event) => {
                let sign = if &captures["sign"] == "MINUS" { -1 } else { 1 };
                let offset_minutes = sign * captures["offset"].parse::<i64>().ok()?;
                Some(build_solar_token(event.as_str(), offset_minutes))
            }
            None => parse_lexeme(&captures[0]),
        })
        .collect()
}

fn build_solar_token(event: &str, offset_minutes: i64) -> Token {
    Token::Time(match event {
        "SR" => TimeOfDay::Sunrise { offset_minutes },
        _ => TimeOfDay::Sunset { offset_minutes },
    })
}

fn parse_lexeme(lexeme: &str) -> Option<Token> {
    match lexeme {
        "-" | "TO" | "TIL" => Some(Token::Dash),
        "DAILY" | "DLY" => Some(Token::Daily),
        "H24" => Some(Token::H24),
        "EXC" | "EXCEPT" => Some(Token::Except),
        "SR" | "SS" => Some(build_solar_token(lexeme, 0)),
        _ => parse_number(lexeme)
            .or_else(|| lexeme.parse().ok().map(Token::Weekday))
            .or_else(|| {
                Some(Token::Month(
                    lexeme.parse::<Month>().ok()?.number_from_month(),
                ))
            }),
    }
}

fn parse_number(lexeme: &str) -> Option<Token> {
    let number: u32 = lexeme.parse().ok()?;
    match lexeme.len() {
        1 | 2 if (1..=31).contains(&number) => Some(Token::DayOfMonth(number)),
        4 if number <= 2400 && number % 100 < 60 => Some(Token::Time(TimeOfDay::Clock {
            minutes: i64::from(number / 100 * 60 + number % 100),
        })),
        _ => None,
    }
}
