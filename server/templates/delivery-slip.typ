#import "theme.typ": *

#let slip-title = "وصل توصيل الطلب " + data.number
#set document(title: slip-title, author: brand-name)
#set page(paper: "a5", margin: 11mm)
#show: apply-theme
#set text(size: 9pt)

#letterhead(slip-title, data.date)

#grid(
  columns: (1fr, auto),
  column-gutter: 8pt,
  text(size: 11pt, weight: "bold", data.storeName), data.storePhone,
)

#block(width: 100%, inset: 10pt, radius: 6pt, stroke: colors.divider, grid(
  columns: (auto, 1fr),
  column-gutter: 14pt,
  row-gutter: 9pt,
  ..data.details.map(((label, value)) => (muted-text(label), value)).flatten(),
))

#data-table(("المادة", "العدد", "السعر", "المبلغ"), data.items)

#block(breakable: false, {
  pad(x: 9pt, grid(
    columns: (1fr, auto),
    row-gutter: 9pt,
    [مجموع المنتجات], data.subtotal,
    [أجرة التوصيل], data.deliveryFee,
  ))

  let total-label = if data.endedStatus == none [المبلغ المطلوب نقداً] else [المجموع (#data.endedStatus)]
  block(width: 100%, inset: 12pt, radius: 6pt, stroke: 1.5pt + colors.brand, grid(
    columns: (1fr, auto),
    align: horizon,
    text(size: 11pt, weight: "bold", total-label), text(size: 17pt, weight: "bold", data.total),
  ))

  let signature-line(label) = block(
    width: 100%,
    inset: (top: 4pt, bottom: 20pt),
    stroke: (bottom: (paint: colors.border, dash: "dotted")),
    muted-text(label),
  )
  grid(columns: (1fr, 1fr), column-gutter: 24pt, signature-line[توقيع المستلم], signature-line[توقيع السائق])
})
