from fastapi import APIRouter

router = APIRouter(tags=["deletion_requests"])
