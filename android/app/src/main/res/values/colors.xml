<resources>
    <!-- The values of src/styles, for what is drawn before JavaScript runs. -->
    <bool name="is_light_theme">true</bool>
    <color name="page_background">#D4E4F7</color>
    <color name="accent">#2563EB</color>
    <color name="keyboard_background">#D6DEEB</color>
    <color name="key_background">#FFFFFF</color>
    <color name="key_text">#111827</color>
</resources>
