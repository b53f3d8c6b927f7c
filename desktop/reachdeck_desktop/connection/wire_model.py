"""The base class of the generated models."""

from pydantic import BaseModel, ConfigDict


class WireModel(BaseModel):
    # A command uses a few of the contract's models, so each is built on its first use.
    model_config = ConfigDict(defer_build=True)
