<resources>
    <!-- The `Language` of the keyboard's JavaScript strings. -->
    <string name="language_tag">zh-Hant</string>
    <string name="app_name">推敲輸入法</string>
    <string name="subtype_label">中文與英文</string>
    <string name="key_delete">⌫</string>
    <string name="key_next_keyboard">下一個鍵盤</string>
    <string name="key_space">空格</string>
    <string name="key_return">換行</string>
</resources>
