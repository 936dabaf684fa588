use sqlx::PgExecutor;
use sqlx::types::Json;

use crate::models::{PlanType, UsePlan};

pub async fn find_plan(
    executor: impl PgExecutor<'_>,
    plan_type: PlanType,
) -> sqlx::Result<Option<UsePlan>> {
    let plan = sqlx::query_scalar!(
        r#"SELECT data AS "data: Json<UsePlan>" FROM use_plans WHERE plan_type = $1"#,
        plan_type as PlanType
    )
    .fetch_optional(executor)
    .await?;
    Ok(plan.map(|Json(plan)| plan))
}

pub async fn save_plan(executor: impl PgExecutor<'_>, plan: &UsePlan) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO use_plans AS stored (plan_type, data) VALUES ($1, $2)
         ON CONFLICT (plan_type) DO UPDATE SET data = excluded.data
         WHERE stored.data <> excluded.data",
        plan.plan_type as PlanType,
        Json(plan) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_plan(executor: impl PgExecutor<'_>, plan_type: PlanType) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM use_plans WHERE plan_type = $1",
        plan_type as PlanType
    )
    .execute(executor)
    .await?;
    Ok(())
}
