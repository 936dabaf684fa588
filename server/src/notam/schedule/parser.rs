//! Parser for item D.
//!
//! ```text
//! schedule  = day_range+ | rule+
//! rule      = day_range* window+ ["EXC" day_range+]
//! day_range = "DAILY" | day ["-" day]
//! window    = "H24" | time "-" [day] time
//! day       = weekday | [month] day_of_month
//! ```

use super::days::{Day, DayRange};
use super::tokens::{TimeOfDay, Token, tokenize};

pub const MINUTES_PER_DAY: i64 = 24 * 60;

#[derive(Clone, Copy, Debug)]
pub struct Window {
    pub start: TimeOfDay,
    pub end: TimeOfDay,
    /// Set when the window names the day on which it ends, as in `FRI 2000-SUN 0700`.
    pub end_day: Option<Day>,
}

impl Window {
    const WHOLE_DAY: Self = Self {
        start: TimeOfDay::Clock { minutes: 0 },
        end: TimeOfDay::Clock {
            minutes: MINUTES_PER_DAY,
        },
        end_day: None,
    };
}

/// Each of `windows` starts on every day in `days` that is not in `excluded_days`.
#[derive(Debug)]
pub struct Rule {
    pub days: Vec<DayRange>,
    pub excluded_days: Vec<DayRange>,
    pub windows: Vec<Window>,
}

/// Returns `None` unless the grammar accepts the whole of `text`.
pub fn parse_rules(text: &str) -> Option<Vec<Rule>> {
    let tokens = tokenize(text)?;
    let mut parser = Parser {
        tokens: &tokens,
        month: None,
    };
    let mut rules = Vec::new();
    while !parser.tokens.is_empty() {
        rules.push(parser.parse_rule(rules.is_empty())?);
    }
    (!rules.is_empty()).then_some(rules)
}

struct Parser<'a> {
    tokens: &'a [Token],
    /// The last month named; it applies to the day numbers that follow it.
    month: Option<u32>,
}

impl Parser<'_> {
    fn parse_rule(&mut self, is_first_rule: bool) -> Option<Rule> {
        let mut days = self.parse_day_ranges()?;
        let mut windows = self.parse_windows()?;
        if windows.is_empty() {
            if !is_first_rule || days.is_empty() {
                return None;
            }
            windows.push(Window::WHOLE_DAY);
        }
        if days.is_empty() {
            days.push(DayRange::EVERY_DAY);
        }
        let mut excluded_days = Vec::new();
        if self.accept_token(Token::Except) {
            excluded_days = self.parse_day_ranges()?;
            // Times after the excluded days could belong to the exception or to a further rule.
            if excluded_days.is_empty() || !self.tokens.is_empty() {
                return None;
            }
        }
        Some(Rule {
            days,
            excluded_days,
            windows,
        })
    }

    fn parse_day_ranges(&mut self) -> Option<Vec<DayRange>> {
        let mut ranges = Vec::new();
        loop {
            if self.accept_token(Token::Daily) {
                // In `MON-FRI DAILY` the word adds no days.
                if ranges.is_empty() {
                    ranges.push(DayRange::EVERY_DAY);
                }
            } else if let Some(first) = self.accept_day() {
                let last = if self.accept_token(Token::Dash) {
                    self.accept_day()?
                } else {
                    first
                };
                ranges.push(DayRange::new(first, last)?);
            } else {
                return Some(ranges);
            }
        }
    }

    fn parse_windows(&mut self) -> Option<Vec<Window>> {
        let mut windows = Vec::new();
        loop {
            if self.accept_token(Token::H24) {
                windows.push(Window::WHOLE_DAY);
            } else if let Some(start) = self.accept_time() {
                if !self.accept_token(Token::Dash) {
                    return None;
                }
                let end_day = self.accept_day();
                windows.push(Window {
                    start,
                    end: self.accept_time()?,
                    end_day,
                });
            } else {
                return Some(windows);
            }
        }
    }

    fn accept_day(&mut self) -> Option<Day> {
        let (day, remainder) = match self.tokens {
            [Token::Weekday(weekday), remainder @ ..] => (Day::Weekday(*weekday), remainder),
            [Token::Month(month), Token::DayOfMonth(day), remainder @ ..] => {
                self.month = Some(*month);
                (
                    Day::Date {
                        month: self.month,
                        day: *day,
                    },
                    remainder,
                )
            }
            [Token::DayOfMonth(day), remainder @ ..] => (
                Day::Date {
                    month: self.month,
                    day: *day,
                },
                remainder,
            ),
            _ => return None,
        };
        self.tokens = remainder;
        Some(day)
    }

    fn accept_time(&mut self) -> Option<TimeOfDay> {
        let [Token::Time(time), remainder @ ..] = self.tokens else {
            return None;
        };
        self.tokens = remainder;
        Some(*time)
    }

    fn accept_token(&mut self, expected: Token) -> bool {
        let is_match = self.tokens.first() == Some(&expected);
        if is_match {
            self.tokens = &self.tokens[1..];
        }
        is_match
    }
}
