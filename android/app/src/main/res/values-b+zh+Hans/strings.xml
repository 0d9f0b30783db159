<resources>
    <!-- The `Language` of the keyboard's JavaScript strings. -->
    <string name="language_tag">zh-Hans</string>
    <string name="app_name">推敲输入法</string>
    <string name="subtype_label">中文和英文</string>
    <string name="key_delete">⌫</string>
    <string name="key_next_keyboard">下一个键盘</string>
    <string name="key_space">空格</string>
    <string name="key_return">换行</string>
</resources>
