<resources>
    <!-- The `Language` of the keyboard's JavaScript strings. -->
    <string name="language_tag">en</string>
    <string name="app_name">Tuiqiao</string>
    <string name="subtype_label">Chinese and English</string>
    <string name="key_delete">⌫</string>
    <string name="key_next_keyboard">Next keyboard</string>
    <string name="key_space">space</string>
    <string name="key_return">return</string>
</resources>
