use std::collections::HashMap;
use std::fmt::Display;
use std::str::FromStr;

#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    #[error("the environment variable {0} is required")]
    Missing(&'static str),
    #[error("the environment variable {name} is invalid: {reason}")]
    Invalid { name: &'static str, reason: String },
}

/// Environment variables with typed access. A blank value counts as unset.
#[derive(Clone, Default)]
pub struct Environment(HashMap<String, String>);

impl<Name: Into<String>, Value: Into<String>> FromIterator<(Name, Value)> for Environment {
    fn from_iter<Pairs: IntoIterator<Item = (Name, Value)>>(pairs: Pairs) -> Self {
        Self(
            pairs
                .into_iter()
                .map(|(name, value)| (name.into(), value.into()))
                .collect(),
        )
    }
}

impl Environment {
    pub fn get_optional<T: FromStr<Err: Display>>(
        &self,
        name: &'static str,
    ) -> Result<Option<T>, ConfigError> {
        self.0
            .get(name)
            .map(|value| value.trim())
            .filter(|value| !value.is_empty())
            .map(|value| parse_value(name, value))
            .transpose()
    }

    pub fn get_required<T: FromStr<Err: Display>>(
        &self,
        name: &'static str,
    ) -> Result<T, ConfigError> {
        self.get_optional(name)?.ok_or(ConfigError::Missing(name))
    }

    pub fn get_or<T: FromStr<Err: Display>>(
        &self,
        name: &'static str,
        default: &str,
    ) -> Result<T, ConfigError> {
        self.get_optional(name)?
            .map_or_else(|| parse_value(name, default), Ok)
    }

    /// Reads a comma-separated list, which is empty if `name` is unset.
    pub fn get_list<T: FromStr<Err: Display>>(
        &self,
        name: &'static str,
    ) -> Result<Vec<T>, ConfigError> {
        self.get_list_or(name, "")
    }

    pub fn get_list_or<T: FromStr<Err: Display>>(
        &self,
        name: &'static str,
        default: &str,
    ) -> Result<Vec<T>, ConfigError> {
        self.get_or::<String>(name, default)?
            .split(',')
            .map(str::trim)
            .filter(|item| !item.is_empty())
            .map(|item| parse_value(name, item))
            .collect()
    }
}

fn parse_value<T: FromStr<Err: Display>>(
    name: &'static str,
    value: &str,
) -> Result<T, ConfigError> {
    value.parse().map_err(|error: T::Err| ConfigError::Invalid {
        name,
        reason: error.to_string(),
    })
}
