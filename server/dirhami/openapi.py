"""Writes the OpenAPI document, without a database: python -m dirhami.openapi <path>."""

import json
from pathlib import Path

import typer

from dirhami.api import create_api


def export_openapi(output_path: Path) -> None:
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    typer.run(export_openapi)
