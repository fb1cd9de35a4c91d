<!-- These mirror src/theme/tokens.ts. -->
<resources>
  <color name="brand">#2463EB</color>
  <color name="primary">#2463EB</color>
  <color name="background">#FFFFFF</color>
</resources>
