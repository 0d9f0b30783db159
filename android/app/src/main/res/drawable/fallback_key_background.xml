<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/keyboard_background">
    <item android:bottom="4dp" android:left="3dp" android:right="3dp" android:top="4dp">
        <shape>
            <corners android:radius="7dp" />
            <solid android:color="@color/key_background" />
        </shape>
    </item>
</ripple>
