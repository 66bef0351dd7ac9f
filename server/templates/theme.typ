// The input data, colours and parts that every document shares.

#let data = json(bytes(sys.inputs.data))
#let colors = data.colors.pairs().map(((name, value)) => (name, rgb(value))).to-dict()
#let brand-name = (ar: "نهار", en: "Nahar").at(data.language)

#let apply-theme(body) = {
  set text(font: "IBM Plex Sans Arabic", size: 9.5pt, lang: data.language, fill: colors.text)
  set par(leading: 0.85em)
  show heading: set text(size: 12pt, fill: colors.onBrand)
  show heading: set block(above: 20pt, below: 10pt)
  body
}

#let muted-text = text.with(size: 8.5pt, fill: colors.muted)

#let letterhead(title, subtitle) = block(
  width: 100%,
  inset: (bottom: 12pt),
  stroke: (bottom: 1.5pt + colors.brand),
  grid(
    columns: (1fr, auto, auto),
    column-gutter: 8pt,
    align: horizon,
    stack(
      spacing: 11pt,
      text(size: 17pt, weight: "bold", fill: colors.onBrand, title),
      text(fill: colors.accent, subtitle),
    ),
    text(size: 16pt, weight: "bold", fill: colors.onBrand, brand-name),
    image("logo.svg", width: 36pt),
  ),
)

// The first column takes the remaining width.
#let data-table(header, rows) = table(
  columns: (1fr,) + (auto,) * (header.len() - 1),
  stroke: none,
  inset: (x: 9pt, y: 7pt),
  align: start + horizon,
  fill: (_, row) => if row == 0 { colors.brand } else if calc.even(row) { colors.panel },
  table.header(..header.map(title => text(weight: "bold", fill: colors.onBrand, title))),
  ..rows.flatten(),
)
