//! The days that a schedule rule applies to.

use chrono::{Datelike, NaiveDate, Weekday};

/// A day as item D names it: never with a year, and often without a month.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Day {
    Weekday(Weekday),
    Date { month: Option<u32>, day: u32 },
}

impl Day {
    pub fn matches(self, date: NaiveDate) -> bool {
        DayRange {
            first: self,
            last: self,
        }
        .contains(date)
    }

    /// Returns the cyclic sort key of `self`, and that of `date` at the same precision.
    fn get_sort_keys(self, date: NaiveDate) -> (u32, u32) {
        match self {
            Day::Weekday(weekday) => (
                weekday.num_days_from_monday(),
                date.weekday().num_days_from_monday(),
            ),
            Day::Date { month: None, day } => (day, date.day()),
            Day::Date {
                month: Some(month),
                day,
            } => (month * 100 + day, date.month() * 100 + date.day()),
        }
    }
}

/// An inclusive range that can wrap around the end of the week, month or year.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct DayRange {
    first: Day,
    last: Day,
}

impl DayRange {
    pub const EVERY_DAY: Self = Self {
        first: Day::Weekday(Weekday::Mon),
        last: Day::Weekday(Weekday::Sun),
    };

    /// Returns `None` unless `first` and `last` have the same precision.
    pub fn new(first: Day, last: Day) -> Option<Self> {
        let is_comparable = match (first, last) {
            (Day::Weekday(_), Day::Weekday(_)) => true,
            (
                Day::Date {
                    month: first_month, ..
                },
                Day::Date {
                    month: last_month, ..
                },
            ) => first_month.is_some() == last_month.is_some(),
            _ => false,
        };
        is_comparable.then_some(Self { first, last })
    }

    pub fn is_dated(self) -> bool {
        matches!(self.first, Day::Date { .. })
    }

    pub fn contains(self, date: NaiveDate) -> bool {
        let (first_key, date_key) = self.first.get_sort_keys(date);
        let (last_key, _) = self.last.get_sort_keys(date);
        if first_key <= last_key {
            (first_key..=last_key).contains(&date_key)
        } else {
            date_key >= first_key || date_key <= last_key
        }
    }
}
