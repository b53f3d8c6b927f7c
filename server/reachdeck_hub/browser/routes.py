from fastapi import APIRouter

from reachdeck_hub.browser import bookmark_routes, history_routes, tab_routes

router = APIRouter()
router.include_router(tab_routes.router)
router.include_router(bookmark_routes.router)
router.include_router(history_routes.router)
