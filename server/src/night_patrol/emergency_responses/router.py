from fastapi import APIRouter

router = APIRouter(tags=["emergency_responses"])
