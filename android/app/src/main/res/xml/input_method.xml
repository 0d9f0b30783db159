<?xml version="1.0" encoding="utf-8"?>
<!-- One subtype: the keyboard switches between its own schemes, English included. -->
<input-method xmlns:android="http://schemas.android.com/apk/res/android"
    android:settingsActivity="app.tuiqiao.MainActivity"
    android:supportsSwitchingToNextInputMethod="true">
    <subtype
        android:imeSubtypeLocale="zh_CN"
        android:imeSubtypeMode="keyboard"
        android:isAsciiCapable="true"
        android:label="@string/subtype_label"
        android:languageTag="zh-CN"
        android:subtypeId="1" />
</input-method>
