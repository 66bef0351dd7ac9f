// The page layout that the parts of a sales report share.
#import "theme.typ": *

#let apply-report-page(body) = {
  show: apply-theme
  let page-number = context str(data.pageOffset + here().page())
  set page(
    paper: "a4",
    margin: (x: 16mm, top: 16mm, bottom: 20mm),
    footer: muted-text(grid(columns: (1fr, auto), [#data.storeName · #data.range], page-number)),
  )
  body
}
