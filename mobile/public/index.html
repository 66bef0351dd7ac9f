<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0C1F3F" />
    <meta
      name="description"
      content="نهار: سوق الطاقة الشمسية في العراق. قارن أسعار الألواح والبطاريات والإنفرترات، وادفع عند الاستلام."
    />
    <title>نهار</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background-color: #0c1f3f;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/logo.svg') center / 120px no-repeat;
      }
      noscript {
        display: block;
        padding: 24px;
        color: #f9fafb;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <noscript>يحتاج نهار إلى تفعيل JavaScript في المتصفح.</noscript>
    <div id="root"></div>
  </body>
</html>
