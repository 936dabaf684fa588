use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorResponse {
    /// Stable identifier of the cause, such as `invalid_field`.
    pub code: String,
    pub message: String,
    /// The request field or query parameter at fault.
    #[schema(required = true)]
    pub field: Option<String>,
}
