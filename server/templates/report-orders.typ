#import "report-page.typ": *
#show: apply-report-page

#let rows-per-page = 50

// One page of the order list. Each column is a single paragraph over a striped background,
// so that Typst lays out a few paragraphs per page and not one per value.
#let order-page(header, rows) = {
  let row-height = 13.5pt
  let columns = (1fr,) * header.len()
  let inset = (x: 6pt)
  set text(size: 8.5pt, top-edge: 9.5pt, bottom-edge: 9.5pt - row-height)
  set par(leading: 0pt, linebreaks: "simple")
  set block(spacing: 0pt)

  grid(columns: columns, inset: inset + (y: 3pt), fill: colors.brand, ..header.map(strong))
  block({
    for index in range(1, rows.len(), step: 2) {
      place(dy: index * row-height, rect(width: 100%, height: row-height, fill: colors.panel))
    }
    grid(columns: columns, inset: inset, ..range(header.len()).map(index => {
      rows.map(row => row.at(index)).join("\n")
    }))
  })
}

#for rows in data.rows.chunks(rows-per-page) {
  pagebreak(weak: true)
  heading(data.labels.deliveredOrders)
  order-page(data.header, rows)
}
