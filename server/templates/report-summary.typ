#import "report-page.typ": *
#show: apply-report-page

#let labels = data.labels

#let metric-card((label, value)) = block(
  width: 100%,
  inset: 12pt,
  radius: 6pt,
  fill: colors.onBrand,
  stack(spacing: 12pt, text(fill: colors.white, label), text(size: 13pt, weight: "bold", fill: colors.brand, value)),
)

#let bar-chart(chart) = {
  let plot-height = 110pt
  let max-label-count = if chart.bars.last().label.len() > 2 { 12 } else { 31 }
  let label-interval = calc.ceil(chart.bars.len() / max-label-count)
  muted-text(chart.maxLabel)
  block(above: 6pt, breakable: false, grid(
    columns: (1fr,) * chart.bars.len(),
    rows: (plot-height, 14pt),
    align: center + bottom,
    stroke: (top: 0.5pt + colors.divider),
    ..chart.bars.map(bar => rect(
      width: 64%,
      height: plot-height * bar.ratio,
      radius: (top: 2pt),
      fill: if bar.ratio == 1 { colors.brand } else { colors.onBrand },
    )),
    ..chart.bars.enumerate().map(((index, bar)) => {
      if calc.rem(index, label-interval) == 0 { box(width: 40pt, muted-text(size: 7pt, bar.label)) }
    }),
  ))
}

#letterhead([#labels.title: #data.storeName], data.range)
#grid(columns: (4fr, 3fr, 4fr), column-gutter: 8pt, ..data.cards.map(metric-card))

#data-table((labels.summary, labels.currentPeriod, labels.previousPeriod, labels.change), data.metrics)
#muted-text[#labels.previousPeriod: #data.previousRange]

#if data.products.len() == 0 [
  = #labels.noSales
] else [
  = #data.chart.title
  #bar-chart(data.chart)

  = #labels.topProducts
  #data-table((labels.product, labels.quantity, labels.averagePrice, labels.sales, labels.share), data.products)

  = #labels.salesByGovernorate
  #data-table((labels.governorate, labels.orders, labels.revenue, labels.share), data.governorates)
]
