<resources>
    <!-- Must match the light tokens in src/theme. -->
    <color name="background">#F4ECDD</color>
    <color name="surface">#FFFBF2</color>
    <color name="surface_variant">#EADFCB</color>
    <color name="text_secondary">#6B5A49</color>
    <color name="primary">#4A2E1C</color>
    <color name="link">#4A2E1C</color>
</resources>
