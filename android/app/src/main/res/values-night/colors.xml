<!-- Written by `npm run generate-icons`. -->
<resources>
  <color name="splash_background">#0B2233</color>
  <color name="accent">#4CC2F5</color>
</resources>
