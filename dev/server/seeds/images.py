"""Sample images, drawn with Pillow."""

import math
from datetime import date
from io import BytesIO

from PIL import Image, ImageDraw

from dirhami.domain.line_totals import STANDARD_VAT_RATE, split_amount
from dirhami.media.images import EncodedImage
from dirhami.suppliers.schemas import SupplierInput

INK = "#26262B"
PETAL_COUNT = 6


def draw_flower_logo() -> EncodedImage:
    # Drawn at twice the final size, because ImageDraw does not antialias shapes.
    image = Image.new("RGBA", (800, 800))
    draw = ImageDraw.Draw(image)
    draw.circle((400, 400), 392, fill="#9C4A5E")
    draw.circle((400, 400), 350, outline="#E9CFA8", width=8)
    for index in range(PETAL_COUNT):
        angle = math.tau * index / PETAL_COUNT
        center = (400 + 135 * math.sin(angle), 400 - 135 * math.cos(angle))
        draw.circle(center, 135, outline="#FBEFE6", width=12)
    draw.circle((400, 400), 34, fill="#E9CFA8")
    output = BytesIO()
    image.reduce(2).save(output, "PNG")
    return EncodedImage(output.getvalue(), "image/png")


def draw_receipt(supplier: SupplierInput, day: date, prices_fils: dict[str, int]) -> EncodedImage:
    totals = split_amount(sum(prices_fils.values()), STANDARD_VAT_RATE, prices_include_vat=False)
    image = Image.new("RGB", (900, 1200), "#8A7B6A")
    draw = ImageDraw.Draw(image)
    draw.rectangle((130, 70, 770, 1130), fill="#FBFAF5")
    draw.text((450, 160), supplier.name, INK, anchor="mm", font_size=42)
    for index, text in enumerate(("TAX INVOICE", f"TRN {supplier.trn}", f"{day:%d %b %Y}")):
        draw.text((450, 240 + 46 * index), text, INK, anchor="mm", font_size=28)

    y = 390
    summary = {"Subtotal": totals.net_fils, "VAT 5%": totals.vat_fils}
    for rows in (prices_fils, summary, {"TOTAL AED": totals.total_fils}):
        draw.line((180, y, 720, y), INK, width=2)
        for label, amount_fils in rows.items():
            y += 56
            draw.text((180, y), label, INK, anchor="lm", font_size=30)
            draw.text((720, y), f"{amount_fils / 100:,.2f}", INK, anchor="rm", font_size=30)
        y += 56
    draw.text((450, 1050), "Thank you", INK, anchor="mm", font_size=28)

    output = BytesIO()
    image.rotate(1.5, Image.Resampling.BILINEAR, fillcolor="#8A7B6A").save(output, "JPEG")
    return EncodedImage(output.getvalue(), "image/jpeg")
