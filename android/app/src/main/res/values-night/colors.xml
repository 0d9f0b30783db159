<resources>
    <!-- The values of src/styles, for what is drawn before JavaScript runs. -->
    <bool name="is_light_theme">false</bool>
    <color name="page_background">#0B1220</color>
    <color name="accent">#8AB4FF</color>
    <color name="keyboard_background">#151B28</color>
    <color name="key_background">#394358</color>
    <color name="key_text">#F3F4F6</color>
</resources>
