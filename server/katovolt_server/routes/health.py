"""The route for load balancers and monitors."""

from fastapi import APIRouter
from sqlalchemy import select

from katovolt_server.dependencies import Database
from katovolt_server.models import Account
from katovolt_server.schemas import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def check_health(database: Database) -> HealthResponse:
    """Succeed when the accounts table is readable."""
    await database.execute(select(Account.id).limit(1))
    return HealthResponse(status="ok")
