<resources>
    <!-- Must match the dark tokens in src/theme. -->
    <color name="background">#1C1611</color>
    <color name="surface">#282019</color>
    <color name="surface_variant">#372C22</color>
    <color name="text_secondary">#BBA991</color>
    <color name="primary">#94623D</color>
    <color name="link">#E5C39A</color>
</resources>
