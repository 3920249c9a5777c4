<!-- Written by `npm run generate-icons`. -->
<resources>
  <color name="splash_background">#0A6EA8</color>
  <color name="accent">#0A6EA8</color>
</resources>
