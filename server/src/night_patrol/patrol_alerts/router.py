from fastapi import APIRouter

router = APIRouter(tags=["patrol_alerts"])
